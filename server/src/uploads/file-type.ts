/** Enough of a file's start to tell its type. */
export const SIGNATURE_BYTES = 1024;

const signatures = [
  { type: 'image/jpeg', hex: /^ffd8ff/ },
  { type: 'image/png', hex: /^89504e470d0a1a0a/ },
  // "RIFF", a length, and "WEBP".
  { type: 'image/webp', hex: /^52494646.{8}57454250/ },
  // A length, "ftyp", and "heic" or "heix" among the brands that follow.
  { type: 'image/heic', hex: /^.{8}66747970(.{8}){0,8}686569(63|78)/ },
  // An .xlsx or .ods workbook is a zip archive.
  { type: 'application/zip', hex: /^504b0304/ },
  // The container of an .xls workbook, and of an .xlsx with a password.
  { type: 'application/x-cfb', hex: /^d0cf11e0a1b11ae1/ },
] as const;

export type FileType = (typeof signatures)[number]['type'] | 'application/pdf';

/** Judged by the bytes, since the name and the declared type are whatever the sender says. */
export function fileTypeOf(bytes: Buffer): FileType | null {
  const start = bytes.subarray(0, SIGNATURE_BYTES);
  const signature = signatures.find(({ hex }) => hex.test(start.toString('hex')));
  if (signature) return signature.type;
  // PDF readers allow other bytes before the header.
  return start.includes('%PDF-') ? 'application/pdf' : null;
}
