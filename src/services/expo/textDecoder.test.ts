import { ensureString } from 'ensure-string';

const TEXT = 'CAFÉ R45';

beforeAll(() => {
  // A phone has no Buffer. With one, @exodus/bytes takes Expo's decoder for Node's and delegates to it.
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  jest.requireActual('./textDecoder').installTextDecoder();
  globalThis.Buffer = nodeBuffer;
});

it.each([
  ['UTF-8', Buffer.from(TEXT, 'utf8')],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('lets ensureString decode %s', (_encoding, bytes) => {
  expect(ensureString(Uint8Array.from(bytes))).toBe(TEXT);
});
