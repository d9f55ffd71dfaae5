import { parseCoordinates } from '@/features/places/domain/parse-coordinates';

import { expectPosition } from './expect-position';

// The eastings and northings are from PROJ (gdaltransform), rounded to 1 m.
test.each([
  '13S 480426 4159706',
  '13 S 0480426 4159706',
  '13N 480426 4159706',
  '13S 480426mE 4159706mN',
  '13 S 480425.93 m E 4159705.88 m N',
  '13S 480425,93 4159705,88',
  '13S,480426,4159706',
  'UTM Zone 13 North, E 480426, N 4159706',
  'Zone: 13S Easting: 480426 Northing: 4159706',
  '480426mE 4159706mN 13S',
  '13S DB 80425 59705',
  '13SDB8042559705',
  'MGRS: 13s db 8042559705',
])('reads %s', (text) => {
  expectPosition(text, 37.5842, -105.2217);
});

test.each([
  ['56H 334369 6250948', -33.8688, 151.2093],
  ['56S 334369 6250948', -33.8688, 151.2093],
  ['19 south 371837 4107791', -53.1638, -70.9171],
  ['17M 781861 9980008', -0.1807, -78.4678],
  ['32U 691603 5334780', 48.1374, 11.5755],
  ['56HLH3436850948', -33.8688, 151.2093],
  ['32U PU 91603 34780', 48.1374, 11.5755],
  ['4QFJ1841756542', 21.3069, -157.8583],
])('reads %s', (text, lat, lon) => {
  expectPosition(text, lat, lon);
});

test('a short MGRS reference is the centre of its square', () => {
  const { lat, lon } = parseCoordinates('13S 480500 4159500').position;
  expectPosition('13S DB 80 59', lat, lon, 6);
});

test('S has a second reading where it may be the band or the hemisphere', () => {
  expect(parseCoordinates('19S 371837 4107791').southernPosition).toEqual({
    lat: expect.closeTo(-53.1638, 4),
    lon: expect.closeTo(-70.9171, 4),
  });
});

test.each([
  ['61T 480426 4159706', 'gridOutOfRange'],
  ['13V 480426 4159706', 'gridOutOfRange'],
  ['13S XB 80425 59705', 'gridOutOfRange'],
  ['13S DM 80425 59705', 'gridOutOfRange'],
  ['13S DB 80425 5970', 'gridDigitCount'],
  ['UTM zone 13, 480426E 4159706N', 'gridWithoutBand'],
  ['13SDB804255970', 'gridDigitCount'],
])('rejects %s as %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'invalid', reason });
});
