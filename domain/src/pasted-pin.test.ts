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

test('degrees, minutes and seconds place the pin', () => {
  expect(readPastedPin(`33°18'54.7"N 44°21'58.0"E`)).toEqual({
    lat: expect.closeTo(33.3152, 4),
    lng: expect.closeTo(44.3661, 4),
  });
});

test('a minus sign is kept', () => {
  expect(readPastedPin('-33.3152, -44.3661')).toEqual({ lat: -33.3152, lng: -44.3661 });
});

test('a short link is named as a link without coordinates', () => {
  expect(readPastedPin('https://maps.app.goo.gl/4xKq9')).toBe('link_without_coordinates');
});

test('a route between two places is not guessed at', () => {
  const route = 'https://www.google.com/maps/dir/33.31,44.36/33.35,44.42';

  expect(readPastedPin(route)).toBe('several_places');
});

test.each(['', 'الكرادة', '33.3152', '0770 123 4567', '33,3152 44,3661'])(
  '%j holds no coordinates',
  (pasted) => {
    expect(readPastedPin(pasted)).toBe('no_coordinates');
  },
);
