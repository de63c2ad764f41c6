import { decodeBase32 } from 'geohashing';
import { decode as decodePlusCode } from 'pluscodes';

import type { FieldErrorCode } from './field-errors';
import type { Pin } from './pin';
import { cleanLine, toLatinDigits } from './text';

export type PastedPinProblem = Extract<FieldErrorCode, `link_${string}`>;

const SAME_PLACE_DEGREES = 0.0003;

const DECIMAL = /-?\d{1,3}\.\d+/.source;
const DEGREES_MINUTES_SECONDS = /\d{1,3}° ?\d{1,2}['′’] ?\d{1,2}(?:\.\d+)?/.source;
const PLUS_CODE_DIGIT = '[2-9CFGHJMPQRVWX]';

/** The ways to write a point. A match's groups are a latitude and a longitude, or a plus code. */
const POINT = `(?:${[
  `(${DECIMAL})°? ?N?[,;+ ]+(${DECIMAL})`,
  `(${DEGREES_MINUTES_SECONDS})["″”] ?N[,+ ]*(${DEGREES_MINUTES_SECONDS})["″”] ?E`,
  `(${PLUS_CODE_DIGIT}{8}\\+${PLUS_CODE_DIGIT}{2,7})`,
].join('|')})`;

const LINK = /[/=@]|geo:/i;
const SHORT_LINK = /goo\.gl\/|\bg\.co\/|share\.google\/|maps\.apple\/|bit\.ly\/|osm\.org\/go\//i;
const ROUTE = /\/dir(?:ections)?[/?]|[?&](?:saddr|daddr|origin|destination|to)=/i;
// Seven characters are a city block, and the library reads at most nine.
const WAZE_GEOHASH = /waze\.com\/ul\/h([0-9b-hjkmnp-z]{7,9})/gi;

// Only a label in brackets may follow a place. Other words make it a route's start, or a search's centre.
const ENDS_THERE = /(?!\w|\+[^(])/.source;
const NO_WIDE_VIEW = /(?!\S*[?&]z(?:oom)?=(?:\d|1[0-3])\b)/.source;
// After `=`, a link is wrapped in another, as Instagram does.
const BEFORE_A_LINK = /(?<!=)(?=https?:\/\/)/i;

/** Where a route's link holds its end. Its other points are its start, its stops and the view. */
const destinationRoles = [
  `[?&](?:daddr|destination|to)=(?:loc:|ll\\.)?${POINT}(?![^&\\s]*to:)`,
  `/dir/(?:[^/\\s]*/)+${POINT}/?(?:@|data=|\\?|\\s|$)`,
];

/** Where any other link holds its place, surest first. */
const placeRoles = [
  `!3d(${DECIMAL})!4d(${DECIMAL})`,
  `[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `(?:[?&](?:q|query|coordinate)=(?:loc:)?|/place/|/search/|plus\\.codes/)\\+?${POINT}${ENDS_THERE}`,
  // Beside these, `q` is a label to Apple, but a search around the point to Waze and to `geo:`.
  `maps\\.apple\\.com/(?:(?=\\S*[?&]q=)|${NO_WIDE_VIEW})\\S*[?&]ll=${POINT}`,
  `waze\\.com/${NO_WIDE_VIEW}(?!\\S*[?&]q=)\\S*[?&]ll=${POINT}`,
  `geo:${NO_WIDE_VIEW}(?!\\S*[?&]q=)${POINT}`,
  // A view that names nothing and is zoomed in on one street.
  `/maps/@${POINT},(?:1[6-9]|2\\d)(?:\\.\\d+)?z`,
];

function normalise(pasted: string): string {
  return toLatinDigits(cleanLine(pasted))
    .replace(/%20/g, '+')
    .replace(/%C2%B0|%[2-7][\dA-F]/gi, decodeURIComponent)
    .replace(/٫/g, '.')
    .replace(/[,،] ?/g, ',');
}

function toDegrees(written: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = written.split(/[°'′’]/).map(Number);
  return degrees + minutes / 60 + seconds / 3600;
}

function pinsMatching(pattern: string, text: string): Pin[] {
  return Array.from(text.matchAll(new RegExp(pattern, 'gi'))).flatMap((match) => {
    const [first = '', second] = match.slice(1).filter(Boolean);
    if (second) return { lat: toDegrees(first), lng: toDegrees(second) };
    const centre = decodePlusCode(first.toUpperCase());
    return centre ? { lat: centre.latitude, lng: centre.longitude } : [];
  });
}

function wazePins(text: string): Pin[] {
  return Array.from(text.matchAll(WAZE_GEOHASH), ([, geohash = '']) => {
    const { lat, lng } = decodeBase32(geohash.toLowerCase());
    return { lat, lng };
  });
}

function whyUnread(text: string): PastedPinProblem {
  if (SHORT_LINK.test(text)) return 'link_short';
  return LINK.test(text) ? 'link_without_place' : 'link_no_coordinates';
}

/** Two apps put one place a few metres apart. */
function isNear(a: Pin, b: Pin): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_PLACE_DEGREES;
}

function placesIn(text: string): Pin[] {
  const roles = ROUTE.test(text) ? destinationRoles : placeRoles;
  const wordsOutsideLinks = text.split(' ').filter((word) => !LINK.test(word));
  const readings = [
    ...roles.map((role) => pinsMatching(role, text)),
    wazePins(text),
    pinsMatching(POINT, wordsOutsideLinks.join(' ')),
  ];
  return readings.find((pins) => pins.length > 0) ?? [];
}

/**
 * Reads coordinates, a full plus code, or a map link that holds its place. A link's other points,
 * such as the centre of the sender's map, never count. Nothing is looked up.
 */
export function readPastedPin(pasted: string): Pin | PastedPinProblem {
  const text = normalise(pasted);
  const links = text.split(BEFORE_A_LINK).filter((part) => LINK.test(part));
  const readings = (links.length > 1 ? links : [text]).map(placesIn);
  const [pin, ...others] = readings.flat();
  if (!pin) return whyUnread(text);
  // A second link that cannot be read may be to another place.
  const allAgree =
    readings.every(({ length }) => length > 0) && others.every((other) => isNear(pin, other));
  return allAgree ? pin : 'link_several_places';
}
