import { spawn } from 'node:child_process';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import type {
  EngineMessage,
  EngineRequest,
  EngineResult,
} from '../../modules/packing-engine/src/types';

/** ENGINE_DIRECTORY selects another output of `npm run engine:build`, such as a sanitized one. */
export const ENGINE_DIRECTORY = resolve(
  __dirname,
  '../..',
  process.env.ENGINE_DIRECTORY ?? 'build',
);

export function startEngineCli(stdinText: string, engineDirectory = ENGINE_DIRECTORY) {
  const child = spawn(join(engineDirectory, 'engine-cli'));
  child.stdin.end(stdinText);
  return child;
}

export async function runEngineCli(stdinText: string, engineDirectory = ENGINE_DIRECTORY) {
  const child = startEngineCli(stdinText, engineDirectory);
  const [exitCode, stdout, stderr] = await Promise.all([
    new Promise((resolveExit, reject) => child.on('close', resolveExit).on('error', reject)),
    text(child.stdout),
    text(child.stderr),
  ]);
  const messages: EngineMessage[] = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { exitCode, messages, stderr };
}

/** Rejects when the engine reports an error or a sanitizer writes to stderr. */
export async function runEngine(
  request: EngineRequest,
  engineDirectory = ENGINE_DIRECTORY,
): Promise<EngineResult> {
  const { messages, stderr } = await runEngineCli(JSON.stringify(request), engineDirectory);
  const lastMessage = messages.at(-1);
  if (lastMessage?.type !== 'result' || stderr !== '') {
    throw new Error(`engine-cli failed with message=${JSON.stringify(lastMessage)}\n${stderr}`);
  }
  return lastMessage;
}
