import { expect, test } from 'vitest';

import { readPastedPin } from './pasted-pin';

test.each([
  '33.3152, 44.3661',
  '33.3152,44.3661',
  ' (33.3152 44.3661)\n',
  '33.3152° N, 44.3661° E',
  '٣٣٫٣١٥٢، ٤٤٫٣٦٦١',
  '\u202A33.3152, 44.3661\u202C',
])('the coordinates %j place the pin', (pasted) => {
  expect(readPastedPin(pasted)).toEqual({ lat: 33.3152, lng: 44.3661 });
});

test.each([
  'https://maps.google.com/?q=33.3152,44.3661',
  'https://maps.google.com/maps?q=33.3152%2C44.3661&z=17&hl=ar',
  'الموقع: https://maps.google.com/maps?q=loc:33.3152,44.3661',
  'https://www.google.com/maps/search/?api=1&query=33.3152%2c44.3661',
  'https://www.google.com/maps/search/33.3152,+44.3661?entry=tts',
  'https://www.google.com/maps/@33.3152,44.3661,17.25z',
  'https://maps.apple.com/?ll=33.3152,44.3661&q=Dropped%20Pin&spn=0.01,0.02',
  'https://waze.com/ul?ll=33.3152%2C44.3661&navigate=yes',
  'https://www.openstreetmap.org/?mlat=33.3152&mlon=44.3661#map=17/33.3/44.3',
  'geo:33.3152,44.3661',
  'https://maps.google.com/?q=33.3152,44.3661+(Home)',
  'https://l.example/?u=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D33.3152%2C44.3661',
  'https://maps.google.com/?q=33.3152,44.3661 https://waze.com/ul/hsvzt98f7j',
])('the link %s places the pin', (pasted) => {
  expect(readPastedPin(pasted)).toEqual({ lat: 33.3152, lng: 44.3661 });
});

test.each([
  'https://www.google.com/maps/place/Karrada/@33.2,44.1,14z/data=!4m6!8m2!3d33.3152!4d44.3661',
  'https://www.google.com/maps/place/33.3152,44.3661/@33.2,44.1,14z',
  'https://maps.google.com/?ll=33.2,44.1&q=33.3152,44.3661',
])('the place wins over the centre of the map in %s', (pasted) => {
  expect(readPastedPin(pasted)).toEqual({ lat: 33.3152, lng: 44.3661 });
});

test.each([
  'https://www.google.com/maps/dir/33.25,44.42/33.3152,44.3661',
  'https://www.google.com/maps/dir//33.3152,44.3661/@33.28,44.30,12z',
  'https://www.google.com/maps/dir/?api=1&origin=33.25,44.42&destination=33.3152,44.3661',
  'https://maps.apple.com/?saddr=33.25,44.42&daddr=33.3152,44.3661',
  'https://www.waze.com/live-map/directions?from=ll.33.25%2C44.42&to=ll.33.3152%2C44.3661',
])('the route %s places the pin at its end', (pasted) => {
  expect(readPastedPin(pasted)).toEqual({ lat: 33.3152, lng: 44.3661 });
});

test.each([
  'google.com/maps/dir/33.25,44.42/Cafe',
  'google.com/maps/dir/33.25,44.42/',
  'google.com/maps/dir/Home/33.25,44.42/Ridha Cafe/@33.28,44.30,12z',
  'google.com/maps?saddr=33.25,44.42&daddr=Cafe',
  'google.com/maps?daddr=33.25,44.42+to:Cafe',
  'google.com/maps/dir//Cafe/@33.28,44.30,12z/data=!1d44.3661!2d33.3152',
  'https://www.google.com/maps/search/cafe/@33.28,44.30,17z',
  'https://www.google.com/maps/place/Cafe/@33.28,44.30,17z',
  'https://www.google.com/maps/@33.28,44.30,12z',
  'https://maps.google.com/?ll=33.28,44.30&q=Cafe',
  'https://maps.apple.com/?q=Cafe&sll=33.28,44.30',
  'https://waze.com/ul?ll=33.28,44.30&q=Cafe',
  'https://www.openstreetmap.org/directions?route=33.25%2C44.42%3B',
  'https://yandex.com/maps/?ll=44.30%2C33.28&z=12',
  'geo:33.28,44.30?q=Cafe',
  'geo:33.28,44.30?z=10',
  'https://maps.apple.com/?ll=33.28,44.30&z=10',
  'https://waze.com/ul?ll=33.28,44.30&z=6',
  'https://maps.google.com/?q=33.25,44.42+to+Cafe',
  'https://www.google.com/maps/search/33.25,44.42+to+33.3152,44.3661',
])('%s is refused, since none of its points is the place', (pasted) => {
  expect(readPastedPin(pasted)).toBe('link_without_place');
});

test.each([
  `33°18'54.7"N 44°21'58.0"E`,
  "https://www.google.com/maps/place/33%C2%B018'54.7%22N+44%C2%B021'58.0%22E/@33.2,44.1,14z",
  'https://waze.com/ul/hsvzt98f7j',
  '8H568988+3C',
  'الموقع 8h568988+3c بغداد',
  'https://plus.codes/8H568988+3C',
  'https://www.google.com/maps/search/?api=1&query=8H568988%2B3C',
])('%s places the pin within a few metres', (pasted) => {
  expect(readPastedPin(pasted)).toEqual({
    lat: expect.closeTo(33.3152, 4),
    lng: expect.closeTo(44.3661, 4),
  });
});

test('a minus sign is kept', () => {
  expect(readPastedPin('-33.3152, -44.3661')).toEqual({ lat: -33.3152, lng: -44.3661 });
});

test('a short link is named as one', () => {
  expect(readPastedPin('https://maps.app.goo.gl/4xKq9')).toBe('link_short');
});

test('coordinates beside a short link place the pin', () => {
  const pasted = '33.3152, 44.3661 https://maps.app.goo.gl/4xKq9';

  expect(readPastedPin(pasted)).toEqual({ lat: 33.3152, lng: 44.3661 });
});

test.each([
  '33.31,44.36 or 33.35,44.42',
  'https://maps.google.com/?q=33.31,44.36 https://waze.com/ul?ll=33.35,44.42',
  'https://maps.google.com/?q=33.31,44.36https://maps.app.goo.gl/4xKq9',
])('the two places in %s are not guessed between', (pasted) => {
  expect(readPastedPin(pasted)).toBe('link_several_places');
});

test.each(['', 'الكرادة', '33.3152', '0770 123 4567', '33,3152 44,3661', '8988+3C Baghdad'])(
  '%j holds no coordinates',
  (pasted) => {
    expect(readPastedPin(pasted)).toBe('link_no_coordinates');
  },
);
