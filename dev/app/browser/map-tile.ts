const TILE_SIZE = 720;

const PALETTES = {
  light: { land: '#E8EEE7', park: '#CFE7CF', water: '#BFDBFE', lane: '#F6F9F5', road: '#FFFFFF' },
  dark: { land: '#232C38', park: '#1F3A36', water: '#1E3A5F', lane: '#2D3745', road: '#414C5E' },
};

// Every line leaves the tile opposite where it came in, so that tiles join without a seam.
const RIVER = 'M-40 352L0 336C90 300 130 236 220 244S360 346 460 372S630 372 720 336L760 320';
const ROADS = [
  'M0 90L250 140L520 60L720 90',
  'M0 450L230 392L480 486L720 450',
  'M0 620L300 570L560 650L720 620',
  'M110 0L70 240L150 500L110 720',
  'M340 0L310 200L372 470L340 720',
  'M580 0L620 230L552 520L580 720',
  'M310 200L620 230L720 196M0 196L82 168',
].join('');
const LANES = [
  'M0 30L720 30M0 530L240 490L500 566L720 530M0 680L320 650L560 700L720 680',
  'M90 120L300 172L606 150M440 214L450 290L604 300',
  'M200 0L190 210M215 290L240 560L200 720M450 0L440 214M470 410L440 600L450 720',
  'M660 0L680 310M670 400L640 560L660 720M30 0L20 290M40 370L60 560L30 720',
].join('');
const PARKS = 'M462 92L522 74L580 82L592 142L456 152ZM252 502L358 532L352 568L300 558L252 566Z';

/** A made-up quarter with a river, as a CSS background that repeats. */
export function mapTile(scheme: keyof typeof PALETTES): string {
  const { land, park, water, lane, road } = PALETTES[scheme];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}" fill="none">
      <rect width="100%" height="100%" fill="${land}"/>
      <path d="${PARKS}" fill="${park}"/>
      <g stroke-linecap="square" stroke-linejoin="round">
        <path d="${LANES}" stroke="${lane}" stroke-width="4"/>
        <path d="${RIVER}" stroke="${water}" stroke-width="30"/>
        <path d="${ROADS}" stroke="${road}" stroke-width="8"/>
      </g>
    </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg.trim())}")`;
}
