// Expo installs its own TextDecoder on import, so it has to load before the replacement.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Replaces Expo's UTF-8-only TextDecoder, so that statements can be UTF-16 or Windows-1252. */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
