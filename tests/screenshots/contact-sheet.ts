import sharp from 'sharp';

import type { Phone } from './variants';

export interface Picture {
  image: Buffer;
  phone: Phone;
}

const GAP = 12;

/** All of a scene's pictures on one page, with a row for each size of phone. */
export async function saveContactSheet(pictures: Picture[], file: string) {
  const tiles = [];
  let width = 0;
  let top = GAP;

  for (const phone of new Set(pictures.map((picture) => picture.phone))) {
    let left = GAP;
    for (const { image } of pictures.filter((picture) => picture.phone === phone)) {
      tiles.push({ input: await sharp(image).resize(phone.width).toBuffer(), left, top });
      left += phone.width + GAP;
    }
    width = Math.max(width, left);
    top += phone.height + GAP;
  }

  await sharp({ create: { width, height: top, channels: 3, background: '#9AA3B2' } })
    .composite(tiles)
    .toFile(file);
}
