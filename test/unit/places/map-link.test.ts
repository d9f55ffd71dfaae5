import * as fc from 'fast-check';

import { parseCoordinates } from '@/features/places/domain/parse-coordinates';

const POSITION = {
  lat: expect.closeTo(37.5842, 4),
  lon: expect.closeTo(-105.2217, 4),
};

test.each([
  'https://www.google.com/maps/place/Peak/@37.1,-105.9,15z/data=!3m1!4b1!4m6!3m5!1s0x87:0x1!8m2!3d37.5842!4d-105.2217!16s',
  'https://www.google.com/maps/place/Peak/@37.1,-105.9,15z/data=!1m2!8m2!3d39.7!4d-104.9!3m5!8m2!3d37.5842!4d-105.2217',
  "https://www.google.com/maps/place/37%C2%B035'03.1%22N+105%C2%B013'18.1%22W/@37.1,-105.9,17z",
  'https://www.google.de/maps/search/37.5842,+-105.2217?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=37.5842%2C-105.2217',
  'https://www.google.com/maps/dir/?api=1&origin=39.7,-104.9&destination=37.5842,-105.2217',
  'https://www.google.com/maps/dir/39.7,-104.9/37.5842,-105.2217/@38.6,-105,8z',
  'https://www.google.com/maps/dir/Denver/Peak/@38.6,-105,8z/data=!2m2!1d-104.9!2d39.7!1m5!2m2!1d-105.2217!2d37.5842',
  'https://maps.google.com/?ll=37.1,-105.9&q=loc:37.5842,-105.2217',
  'maps.google.com/?q=37.5842,-105.2217',
  'https://maps.apple.com/?ll=37.5842,-105.2217&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=37.5842,-105.2217&name=Marked%20Location',
  'https://maps.apple.com/?sll=37.1,-105.9&q=37.5842,-105.2217',
  'https://www.openstreetmap.org/?mlat=37.5842&mlon=-105.2217#map=12/37.1/-105.9',
  'https://www.openstreetmap.org/directions?route=39.7%2C-104.9%3B37.5842%2C-105.2217#map=8/38.6/-105',
  'https://www.openstreetmap.org/query?lat=37.5842&lon=-105.2217#map=12/37.1/-105.9',
  'https://opentopomap.org/#marker=15/37.5842/-105.2217',
  'https://osmand.net/map?pin=37.5842,-105.2217#9/37.1/-105.9',
  'https://www.bing.com/maps?cp=37.1~-105.9&sp=point.37.5842_-105.2217_Peak',
  'geo:37.1,-105.9?q=37.5842,-105.2217(Peak)',
  'Meet here: https://maps.google.com/?q=37.5842,-105.2217.',
  'Peak\ngeo:37.5842,-105.2217?z=15\nhttps://example.org/',
])('reads the pin of %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    kind: 'position',
    notation: 'mapPin',
    position: POSITION,
  });
});

test.each([
  'https://www.google.com/maps/@37.5842,-105.2217,15z',
  'https://www.google.com/maps/search/repeater/@37.5842,-105.2217,15z',
  'https://earth.google.com/web/@37.5842,-105.2217,3169a,1000d,35y',
  'https://maps.apple.com/frame?center=37.5842%2C-105.2217&span=0.1%2C0.1',
  'https://www.openstreetmap.org/#map=15/37.5842/-105.2217',
  'https://www.openstreetmap.org/node/123#map=15/37.5842/-105.2217&layers=C',
  'https://opentopomap.org/#map=15/37.5842/-105.2217',
  'https://caltopo.com/map.html#ll=37.5842,-105.2217&z=14',
])('reads the centre of %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    kind: 'position',
    notation: 'mapView',
    position: POSITION,
  });
});

test('decodes the short link of OpenStreetMap, which holds its position', () => {
  // The example of the OpenStreetMap wiki's page "Shortlink".
  expect(parseCoordinates('https://osm.org/go/0EEQjE--').position).toEqual({
    lat: expect.closeTo(51.511, 2),
    lon: expect.closeTo(0.055, 2),
  });
});

test('reads the coordinates that a message states beside a short link', () => {
  const text = 'Dropped pin 37.5842, -105.2217 https://maps.app.goo.gl/AbC12';
  expect(parseCoordinates(text).position).toEqual(POSITION);
});

test.each([
  ['https://maps.app.goo.gl/AbC12', 'shortLink'],
  ['Mount Mestas https://goo.gl/maps/AbC12', 'shortLink'],
  ['https://maps.apple/p/AbC12', 'shortLink'],
  ['https://www.google.com/maps/search/Denver', 'linkWithoutPosition'],
  ['https://www.openstreetmap.org/node/123', 'linkWithoutPosition'],
  ['https://maps.google.com/?q=%E0%A4%A', 'linkWithoutPosition'],
  // This host writes the longitude first.
  ['https://yandex.com/maps/?ll=37.6,55.7', 'linkWithoutPosition'],
  ['https://www.google.com/maps/@97.5,-105.2,15z', 'latitudeOutOfRange'],
])('rejects %s as %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'invalid', reason });
});

test('any pin wins over any centre', () => {
  const createAngle = (maxDeg) =>
    fc.integer({ min: -maxDeg * 1e5, max: maxDeg * 1e5 }).map((n) => n / 1e5);
  const point = fc.record({ lat: createAngle(90), lon: createAngle(180) });
  fc.assert(
    fc.property(point, point, (pin, center) => {
      const link = `https://www.google.com/maps/place/X/@${center.lat},${center.lon},9z/data=!3d${pin.lat}!4d${pin.lon}`;
      expect(parseCoordinates(link).position).toEqual({ ...pin });
    }),
    { seed: 1 }
  );
});
