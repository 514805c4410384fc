// Globals that libraries need and React Native lacks. Entry points import this file first.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder knows only UTF-8, and spreadsheets also save UTF-16 and Windows-1252.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true });

// The CommonJS build of three calls this on import.
process.emitWarning ??= () => undefined;
