import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser in CHROMIUM_PATH, or the first one on PATH. Exits with a message without one. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath) return executablePath;
  console.error('Chromium not found: install it, or set CHROMIUM_PATH to a Chrome executable.');
  process.exit(1);
}
