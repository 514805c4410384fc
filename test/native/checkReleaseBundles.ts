// Usage: checkReleaseBundles.ts EXPORT_DIRECTORY, after `expo export --source-maps`.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|e2e|benchmark)\/|^\/?(src|modules)\/.*(\.test\.|\/host\/)/;

for (const platform of ['ios', 'android']) {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );

  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `the ${platform} source map does not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `the ${platform} bundle contains development code`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
