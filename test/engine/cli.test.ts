import { once } from 'node:events';

import { createBox, createRequest } from './builders';
import { createLongRequest } from './longRequest';
import { runEngineCli, startEngineCli } from './runEngine';

test('a valid request ends with one result line and exit code 0', async () => {
  const { exitCode, messages } = await runEngineCli(JSON.stringify(createRequest()));
  expect(exitCode).toBe(0);
  expect(messages.filter(({ type }) => type !== 'progress')).toMatchObject([
    { type: 'result', status: 'done' },
  ]);
});

test('an invalid request gives one error line with the field and value, and exit code 1', async () => {
  const request = createRequest({ items: [createBox('carton', [600, -400, 300])] });
  const { exitCode, messages } = await runEngineCli(JSON.stringify(request));
  expect(exitCode).toBe(1);
  expect(messages).toEqual([
    { type: 'error', message: expect.stringContaining('items[0].widthMm=-400') },
  ]);
});

test.each(['', '{"mode":', 'null', '[]'])('the input %j gives an error line', async (stdinText) => {
  expect(await runEngineCli(stdinText)).toMatchObject({
    exitCode: 1,
    messages: [{ type: 'error' }],
  });
});

describe('progress', () => {
  let ratios;
  let elapsedMs;

  beforeAll(async () => {
    const startMs = performance.now();
    const { messages } = await runEngineCli(JSON.stringify(createLongRequest(1500, 1000)));
    elapsedMs = performance.now() - startMs;
    ratios = messages
      .filter(({ type }) => type === 'progress')
      .map(({ progressRatio }) => progressRatio);
  });

  test('starts at 0 and advances to at most 1', () => {
    expect(ratios[0]).toBe(0);
    expect(ratios.at(-1)).toBeGreaterThan(0);
    expect(ratios.at(-1)).toBeLessThanOrEqual(1);
  });

  test('never decreases', () => {
    expect(ratios).toEqual(ratios.toSorted((a, b) => a - b));
  });

  test('is reported at most ten times a second', () => {
    expect(ratios.length).toBeLessThanOrEqual(1 + elapsedMs / 100);
  });
});

test('killing the program ends the native process', async () => {
  const ONE_HOUR_MS = 3_600_000;
  const child = startEngineCli(JSON.stringify(createLongRequest(ONE_HOUR_MS)));
  await once(child.stdout, 'data');
  child.kill('SIGKILL');
  // The native process inherits stderr, so "close" follows only when it has ended too.
  await expect(once(child, 'close')).resolves.toEqual([null, 'SIGKILL']);
});
