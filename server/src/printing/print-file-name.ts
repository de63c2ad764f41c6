import { limits } from '@warraq/domain/limits';
import type { PrintFileType } from '@warraq/domain/printing';
import { cleanLine } from '@warraq/domain/text';

const extensions: Record<PrintFileType, { usual: string; pattern: RegExp }> = {
  'application/pdf': { usual: '.pdf', pattern: /\.pdf$/i },
  'image/jpeg': { usual: '.jpg', pattern: /\.jpe?g$/i },
  'image/png': { usual: '.png', pattern: /\.png$/i },
  'image/heic': { usual: '.heic', pattern: /\.hei[cf]$/i },
  'image/webp': { usual: '.webp', pattern: /\.webp$/i },
};

/** The customer's name for a file, cut to a name's length and ending in what the file really is. */
export function printFileName(sentName: string, type: PrintFileType): string {
  const { usual, pattern } = extensions[type];
  const name = cleanLine(sentName);
  const extension = pattern.exec(name)?.[0] ?? usual;
  const letters = Array.from(name.replace(pattern, '') || 'file');
  return letters.slice(0, limits.nameLength - extension.length).join('') + extension;
}
