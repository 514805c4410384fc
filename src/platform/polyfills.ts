// Globals that libraries need and React Native lacks. Entry points import this file first.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder knows only UTF-8, and spreadsheets also save UTF-16 and Windows-1252.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true });

// The CommonJS build of three calls this on import.
process.emitWarning ??= () => undefined;

// three's renderer constructs one, and Hermes has none. The callbacks only forget objects that
// were never disposed, and scenes dispose theirs, so a registry that never calls back is enough.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';
  register() {}
  unregister() {
    return false;
  }
};
