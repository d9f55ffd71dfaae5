import { findCoordinates } from '@/features/places/domain/parse-coordinates';

test.each([
  'Coordinates: 37.5842, -105.2217',
  'The mast is at 37.5842 N, 105.2217 W. See you there',
  '37.5842,-105.2217,3520',
  'London: 37.5842, -105.2217',
  'Dana Point 37.5842, -105.2217',
  "Bob's 37.5842, -105.2217",
  'Lat: 37.5842 Long: -105.2217 Alt: 3520 m',
  '37°35′03″N 105°13′18″W / 37.5842°N 105.2217°W',
])('finds the position in %s', (text) => {
  expect(findCoordinates(text).position).toEqual({
    lat: 37.5842,
    lon: -105.2217,
  });
});

test.each([
  'lon/lat: 11.575, 48.137',
  'POINT(11.575 48.137)',
  'Mestas 37.5842, 105.2217 West',
  '37.5842, 105.2217, W, 30 ft',
  'Sydney S 33.868, 151.209',
  'Mestas 37 35.052, 105.221',
  'Version 1.2, 3.4',
  'POINT Z (11.575 48.137 520)',
  'LINESTRING(11.575 48.137, 11.675 48.237)',
  '{"type": "Point", "coordinates": [11.575, 48.137]}',
  '<coordinates>11.575,48.137,0</coordinates>',
  'Sydney south 33.868, 151.209',
  'Sydney (S) 33.868, 151.209',
  'Mestas 37.5842, 105.2217 (W)',
  'Mestas 37.5842, 105.2217 ° W',
  'Brest 48.3904, 4.4861 ouest',
  'CB 27.185, 37.5842, -105.2217',
  '7.074 14.074 MHz',
])('takes no position from %s, whose other text may change it', (text) => {
  expect(findCoordinates(text).kind).not.toBe('position');
});
