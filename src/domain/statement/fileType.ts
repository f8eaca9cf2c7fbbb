import {
  BINARY_REFUSAL,
  EXCEL_REFUSAL,
  JSON_REFUSAL,
  MARKUP_REFUSAL,
  OFX_REFUSAL,
  PDF_REFUSAL,
  ZIP_REFUSAL,
} from './refusals';
import type { FileRefusal } from './types';

const INSPECTED_LENGTH = 4096;
const MAX_CONTROL_CHARACTER_SHARE = 0.02;

/** The first match wins: an Excel workbook is also a ZIP archive, and OFX is also markup. */
const SIGNATURES: [RegExp, FileRefusal][] = [
  [/^\s*%PDF-/, PDF_REFUSAL],
  [/^PK\x03\x04[^]*word\/document/, BINARY_REFUSAL],
  [/^PK\x03\x04[^]*(?:\[Content_Types\]\.xml|xl\/|opendocument\.spreadsheet)/, EXCEL_REFUSAL],
  [/^PK[\x03\x05\x07]/, ZIP_REFUSAL],
  [/^\xD0\xCF\x11\xE0/, EXCEL_REFUSAL],
  [/^\s*(?:OFXHEADER|!Type:|!Account)|<OFX>/i, OFX_REFUSAL],
  [/^\s*<(?:[!?]|html|head|body|table|meta|div)/i, MARKUP_REFUSAL],
  [/^\s*(?:\{\s*["}]|\[\s*[[{"\]])/, JSON_REFUSAL],
  [/^(?:\x89PNG|\xFF\xD8\xFF|GIF8)/, BINARY_REFUSAL],
];

/** Excludes tab, line ends, escape, and NUL, which some banks leave in their exports. */
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0E-\x19\x1C-\x1F]/g;

/** Returns the refusal for a file whose leading bytes show another format than CSV. */
export function findFileTypeRefusal(bytes: Uint8Array): FileRefusal | null {
  const leadingBytes = String.fromCharCode(...bytes.subarray(0, INSPECTED_LENGTH));
  const signatureText = leadingBytes.replace(/^\xEF\xBB\xBF/, '');
  const signature = SIGNATURES.find(([pattern]) => pattern.test(signatureText));
  if (signature) return signature[1];
  const controlCharacterCount = leadingBytes.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  const isBinary = controlCharacterCount > leadingBytes.length * MAX_CONTROL_CHARACTER_SHARE;
  return isBinary ? BINARY_REFUSAL : null;
}
