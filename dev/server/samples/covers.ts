import sharp from 'sharp';

// Each motif is a line drawing around the origin, about 120 across.
const motifs = {
  atom: '<circle r="7"/><ellipse rx="58" ry="22"/><ellipse rx="58" ry="22" transform="rotate(60)"/><ellipse rx="58" ry="22" transform="rotate(120)"/>',
  triangle: '<path d="M-50 48V-52L54 48Z M-28 26V-2L2 26Z"/>',
  flask:
    '<path d="M-20-54H20 M-13-54V-16L-46 42Q-50 54-36 54H36Q50 54 46 42L13-16V-54 M-31 18H31"/>',
  leaf: '<path d="M-44 44C-60-20-10-54 52-50C56 14 20 58-44 44Z M-56 56L20-20"/>',
  globe: '<circle r="54"/><ellipse rx="24" ry="54"/><path d="M-54 0H54"/>',
  letter: '<path d="M-42 50L0-52L42 50 M-27 16H27"/>',
  quill: '<path d="M0 56L-34-8L-18-50H18L34-8Z M0 56V2"/><circle cy="-8" r="8"/>',
  heart: '<path d="M-60 4H-30L-14-40L10 46L26 4H60"/>',
  moon: '<path d="M16-52A54 54 0 1 0 52 22A42 42 0 0 1 16-52Z"/>',
};

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function book(colour: string, motif: string): string {
  return `<rect x="96" y="50" width="220" height="304" rx="12" fill="#fff"/>
    <rect x="84" y="42" width="220" height="304" rx="12" fill="${colour}"/>
    <path d="M108 42V346" stroke="#000" stroke-opacity=".18" stroke-width="6"/>
    <g transform="translate(205 160)" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">${motif}</g>
    <path d="M146 266H264 M170 296H240" stroke="#fff" stroke-opacity=".8" stroke-width="12" stroke-linecap="round"/>`;
}

function pencil(x: number, colour: string): string {
  return `<g transform="translate(${x} 0)"><rect y="120" width="44" height="220" rx="6" fill="${colour}"/>
    <path d="M0 124L22 56L44 124Z" fill="#FDE7C3"/><path d="M14 81L22 56L30 81Z" fill="${colour}"/></g>`;
}

const stationery = {
  notebook: (colour: string): string =>
    `<rect x="96" y="46" width="220" height="308" rx="16" fill="${colour}"/><rect x="150" y="110" width="128" height="76" rx="8" fill="#fff"/>
    <path d="M168 138H260 M168 160H236" stroke="${colour}" stroke-width="6" stroke-linecap="round"/>
    ${repeat(7, (ring) => `<path d="M80 ${80 + ring * 40}H116" stroke="#374151" stroke-width="10" stroke-linecap="round"/>`)}`,
  pens: (colour: string): string => repeat(3, (index) => pencil(114 + index * 64, colour)),
  crayons: (): string =>
    ['#EF4444', '#F59E0B', '#10B981', '#3B82F6', '#8B5CF6']
      .map((colour, index) => pencil(70 + index * 54, colour))
      .join(''),
  protractor: (colour: string): string =>
    `<path d="M50 270A150 150 0 0 1 350 270Z M130 240A72 72 0 0 1 270 240Z" fill="${colour}" fill-rule="evenodd"/>
    ${repeat(7, (tick) => `<path d="M200 124V148" stroke="#fff" stroke-width="6" transform="rotate(${(tick - 3) * 22} 200 270)"/>`)}`,
};

export type Cover = { colour: string } & (
  { book: keyof typeof motifs } | { item: keyof typeof stationery }
);

/** A product's picture, as a PNG. */
export function drawCover(cover: Cover): Promise<Buffer> {
  const drawing =
    'book' in cover ? book(cover.colour, motifs[cover.book]) : stationery[cover.item](cover.colour);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
    <rect width="400" height="400" fill="#fff"/><rect width="400" height="400" fill="${cover.colour}" opacity=".16"/>${drawing}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
