// Small files that would take gigabytes of memory to open.
import { constants, crc32, deflateRawSync } from 'node:zlib';

import sharp from 'sharp';
import writeXlsxFile from 'write-excel-file/node';

const MEGABYTE = 1024 * 1024;

/** A gigabyte of spaces, deflated to about a megabyte. */
function deflatedGigabyte() {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  return Buffer.concat([...Array(1024).fill(block), deflateRawSync('')]);
}

/** A PNG whose header claims a square of this side. */
export async function pngClaiming(side: number) {
  const png = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

export function pdfThatUnpacksToAGigabyte() {
  const stream = Buffer.concat([Buffer.from([0x78, 0x9c]), deflatedGigabyte()]);
  const dictionary = `<< /Type /XRef /Size 2 /W [1 2 1] /Filter /FlateDecode /Length ${stream.length} >>`;
  return Buffer.concat([
    Buffer.from(`%PDF-1.7\n1 0 obj\n${dictionary}\nstream\n`),
    stream,
    Buffer.from('\nendstream\nendobj\nstartxref\n9\n%%EOF\n'),
  ]);
}

/** A zip archive of one sheet. Its list of contents gives `declaredBytes` as the sheet's size. */
export function workbookThatUnpacksToAGigabyte(declaredBytes = 1024 * MEGABYTE) {
  const name = Buffer.from('xl/worksheets/sheet1.xml');
  const data = deflatedGigabyte();
  const [deflated, sizesFollowData] = [8, 8];

  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt16LE(sizesFollowData, 6);
  header.writeUInt16LE(deflated, 8);
  header.writeUInt16LE(name.length, 26);

  const sizes = Buffer.alloc(16);
  sizes.write('PK\x07\x08');
  const entry = Buffer.concat([header, name, data, sizes]);

  const listing = Buffer.alloc(46);
  listing.write('PK\x01\x02');
  listing.writeUInt16LE(deflated, 10);
  listing.writeUInt32LE(data.length, 20);
  listing.writeUInt32LE(declaredBytes, 24);
  listing.writeUInt16LE(name.length, 28);

  const end = Buffer.alloc(22);
  end.write('PK\x05\x06');
  end.writeUInt16LE(1, 10);
  end.writeUInt32LE(entry.length, 16);

  return Buffer.concat([entry, listing, name, end]);
}

/** Two cells so far apart that the grid between them has 800 million. */
export function workbookWithFarApartCells() {
  const firstRow = [...Array(16_000).fill(null), 'east'];
  return writeXlsxFile([firstRow, ...Array(50_000).fill([]), ['south']]).toBuffer();
}
