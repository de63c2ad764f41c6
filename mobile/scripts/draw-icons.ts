// Draws every icon in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const assets = path.join(__dirname, '../assets');

const mark = readFileSync(path.join(assets, 'mark.svg'), 'utf8');
const squareMark = mark.replace(/ rx="\d+"/, '');
const emblem = mark.replace(/<rect [^>]+>/, '');

/** The mark's canvas is 512 wide. A margin shrinks the drawing, and a negative one enlarges it. */
function draw(svg: string, size: number, margin = 0): Sharp {
  const side = 512 + 2 * margin;
  const frame = `width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}"`;
  return sharp(Buffer.from(svg.replace('viewBox="0 0 512 512"', frame)));
}

/** Android shows only a notification icon's alpha: here, whatever is lighter than the tile. */
async function drawSilhouette(size: number): Promise<Sharp> {
  const lightParts = await draw(squareMark, 1024, -76).removeAlpha().threshold().toBuffer();
  const alpha = await sharp(lightParts).resize(size).extractChannel(0).toBuffer();
  const white = sharp({ create: { width: size, height: size, channels: 3, background: 'white' } });
  return white.joinChannel(alpha);
}

async function drawIcons(): Promise<void> {
  const icons = {
    'mark.png': draw(mark, 288),
    // The App Store refuses an icon with an alpha channel.
    'icon.png': draw(squareMark, 1024).removeAlpha(),
    // Launchers show only the middle two thirds.
    'adaptive-icon.png': draw(emblem, 1024, 128),
    'splash-icon.png': draw(emblem, 1024),
    'notification-icon.png': await drawSilhouette(96),
  };
  for (const [name, icon] of Object.entries(icons)) {
    await icon.png({ compressionLevel: 9 }).toFile(path.join(assets, name));
  }
}

void drawIcons();
