import { patternField } from './fields';

export const photoShapes = ['original', 'square'] as const;
export type PhotoShape = (typeof photoShapes)[number];

/** The path that `POST /images` answers with. */
export const imageUrlField = patternField(/^\/images\/[0-9a-f-]{36}\.jpg$/, 'image_missing');

export function thumbnailUrl(imageUrl: string): string {
  return imageUrl.replace(/\.jpg$/, '.thumb.jpg');
}
