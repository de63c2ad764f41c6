import type { Pin } from './pin';
import { cleanLine, toLatinDigits } from './text';

export type PastedPinProblem = 'no_coordinates' | 'link_without_coordinates' | 'several_places';

const DECIMAL = /(-?\d+\.\d+)/.source;
const PAIR = `${DECIMAL}°? ?N?[,;+ ]+${DECIMAL}`;
const DEGREES_MINUTES_SECONDS = /(\d{1,3}° ?\d{1,2}['′’] ?\d{1,2}(?:\.\d+)?)["″”] ?/.source;

// Surest first: a link often holds the centre of the sender's map as well as the place itself.
const coordinatePatterns = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?|/place/|/search/)${PAIR}`,
  `\\bll[=.]${PAIR}`,
  `${DEGREES_MINUTES_SECONDS}N[,+ ]*${DEGREES_MINUTES_SECONDS}E`,
  PAIR,
].map((source) => new RegExp(source, 'gi'));

function toDegrees(written: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = written.split(/[°'′’]/).map(Number);
  return degrees + minutes / 60 + seconds / 3600;
}

function pinsMatching(pattern: RegExp, text: string): Pin[] {
  return Array.from(text.matchAll(pattern), ([, lat = '', lng = '']) => ({
    lat: toDegrees(lat),
    lng: toDegrees(lng),
  }));
}

/** Reads coordinates, or a map link that holds them. Nothing is looked up, so a short link cannot be read. */
export function readPastedPin(pasted: string): Pin | PastedPinProblem {
  const text = toLatinDigits(cleanLine(pasted))
    .replace(/٫/g, '.')
    .replace(/،|%2C/gi, ',')
    .replace(/%3A/gi, ':')
    .replace(/%20/g, ' ');

  for (const pattern of coordinatePatterns) {
    const [pin, ...others] = pinsMatching(pattern, text);
    if (!pin) continue;
    const allAgree = others.every(({ lat, lng }) => lat === pin.lat && lng === pin.lng);
    return allAgree ? pin : 'several_places';
  }
  return /https?:\/\/|goo\.gl/i.test(text) ? 'link_without_coordinates' : 'no_coordinates';
}
