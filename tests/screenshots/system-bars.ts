import sharp from 'sharp';

import type { Phone } from './variants';

/** Black on a light ground, white on a dark one. */
async function inkAt(screenshot: Buffer, top: number) {
  const corner = { left: 0, top, width: 1, height: 1 };
  const [lightness = 0] = await sharp(screenshot).extract(corner).greyscale().raw().toBuffer();
  return lightness > 128 ? 'black' : 'white';
}

/** Draws the status bar and the home bar, which shows whether the app keeps clear of them. */
export async function withSystemBars(screenshot: Buffer, phone: Phone, time: string) {
  const { width, height, insets } = phone;
  const pixels = await sharp(screenshot).metadata();
  const signal = [4, 6, 8, 10].map(
    (level, bar) => `<rect x="${bar * 4}" y="${5 - level}" width="3" height="${level}" rx="1"/>`,
  );
  const bars = `
    <svg width="${pixels.width}" height="${pixels.height}" viewBox="0 0 ${width} ${height}">
      <g fill="${await inkAt(screenshot, 0)}" transform="translate(0 ${insets.top / 2})">
        <text x="24" y="4.5" font-family="sans-serif" font-size="12" font-weight="bold">${time}</text>
        <g transform="translate(${width - 68})">
          ${signal.join('')}
          <rect x="21" y="-5" width="20" height="10" rx="3"/>
          <rect x="42" y="-2" width="2" height="4" rx="1"/>
        </g>
      </g>
      <rect x="${width / 3}" y="${height - 13}" width="${width / 3}" height="4" rx="2"
        fill="${await inkAt(screenshot, pixels.height - 1)}"/>
    </svg>`;
  return sharp(screenshot)
    .composite([{ input: Buffer.from(bars) }])
    .toBuffer();
}
