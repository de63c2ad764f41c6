import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printAsync, type PrintOptions } from 'expo-print';

import type { Files } from './device';

// The long side of A4 at 300 dots an inch.
const PRINTED_SIDE = 3508;
const FIT_ONE_PAGE = 'display: block; width: 100%; height: 98vh; object-fit: contain';

/** Redrawn first, since Android's web view shows no HEIC and a 50 MB picture would not fit it. */
async function pageWithPicture(picture: File): Promise<string> {
  const context = ImageManipulator.manipulate(picture.uri);
  const upright = await context.renderAsync();
  const scale = Math.min(1, PRINTED_SIDE / Math.max(upright.width, upright.height));
  const resized = await context.resize({ width: Math.ceil(upright.width * scale) }).renderAsync();
  try {
    // Android's JPEG turns a clear background black.
    const mayBeClear = ['.png', '.webp'].includes(picture.extension);
    const format = mayBeClear ? SaveFormat.PNG : SaveFormat.JPEG;
    const { base64 } = await resized.saveAsync({ format, compress: 0.9, base64: true });
    const source = `data:image/${format};base64,${base64}`;
    return `<body style="margin: 0"><img style="${FIT_ONE_PAGE}" src="${source}"></body>`;
  } finally {
    [context, upright, resized].forEach((nativeObject) => nativeObject.release());
  }
}

/** Android prints only PDFs and pages. */
async function printable(file: File): Promise<PrintOptions> {
  // Android opens the file on another thread, where a missing one ends the app.
  if (!file.exists) throw new Error('The file is no longer on this phone.');
  return file.extension === '.pdf' ? { uri: file.uri } : { html: await pageWithPicture(file) };
}

/** iOS rejects when the seller closes the print dialog. */
function isCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const print: Files['print'] = async (document) => {
  try {
    await printAsync('uri' in document ? await printable(new File(document.uri)) : document);
  } catch (error) {
    if (!isCancelled(error)) throw error;
  }
};
