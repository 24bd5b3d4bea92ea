// Expo's TextDecoder knows only UTF-8, and Node 20's misreads Windows-1252.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, { TextDecoder });
