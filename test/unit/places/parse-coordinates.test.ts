import * as fc from 'fast-check';

import { parseCoordinates } from '@/features/places/domain/parse-coordinates';

import { expectPosition } from './expect-position';

test.each([
  '37.5842, -105.2217',
  '37.5842,-105.2217',
  '37.5842 -105.2217',
  '+37.5842 –105.2217',
  '37,5842 −105,2217',
  '37,5842, -105,2217',
  '37,5842;-105,2217',
  '37.5842\t-105.2217\n',
  '37.5842,\u00a0-105.2217',
  '\u202a37.5842, -105.2217\u202c',
  '(37.5842, -105.2217)',
  '"37.5842, -105.2217"',
  '37.5842 / -105.2217',
  '@37.5842,-105.2217',
  '37.5842N 105.2217W.',
  '37.5842°, -105.2217°',
  '３７．５８４２，－１０５．２２１７',
  '37.5842° N, 105.2217° W',
  '37.5842N 105.2217W',
  'n37.5842 w105.2217',
  '37.5842 North 105.2217 West',
  '37.5842N -105.2217',
  '37.5842° N, -105.2217° W',
  '105.2217W 37.5842N',
  'lat: 37.5842 lon: -105.2217',
  'Longitude=-105.2217, Latitude=37.5842',
  '{"lat": 37.5842, "lng": -105.2217}',
  'geo:37.5842,-105.2217',
  'GEO:37.5842,-105.2217,3169;crs=wgs84;u=35',
  'geo:37.5842,-105.2217?z=11',
  'geo:0,0?q=37.5842,-105.2217(Summit)',
])('reads decimal degrees from %j', (text) => {
  expectPosition(text, 37.5842, -105.2217);
});

test.each([
  `37°35'03"N 105°13'18"W`,
  `37°35′03″N, 105°13′18″W`,
  `37º35’03”N 105º13’18”W`,
  `37°35'03''N 105°13'18''W`,
  `N 37° 35' 03" W 105° 13' 18"`,
  `37°35'03,0"N 105°13'18,0"W`,
  `37°35'03" -105°13'18"`,
  `37 deg 35' 3.00" N, 105 deg 13' 18.00" W`,
  '37d35m03sN 105d13m18sW',
  '37d 35m 03s N, 105d 13m 18s W',
  '37d35m03s -105d13m18s',
  `37d35'03"N 105d13'18"W`,
  '37 deg 35 min 3 sec North 105 deg 13 min 18 sec West',
  '373503N 1051318W',
  '373503N1051318W',
  'N373503 W1051318',
  '373503.00N/1051318.00W',
  '3735.05N/10513.30W',
  '3735.050,N,10513.300,W',
  '37 35 03 N 105 13 18 W',
  '37 35 03, -105 13 18',
  '37:35:03N 105:13:18W',
  '37-35-03.0 N 105-13-18.0 W',
])('reads degrees, minutes and seconds from %s', (text) => {
  expectPosition(text, 37.58417, -105.22167);
});

test.each([
  ['37, -105', 37, -105],
  ['37,-105', 37, -105],
  ['37, 105', 37, 105],
  ['-33,8688,151,2093', -33.8688, 151.2093],
  ['N51 58,123 E7 35,456', 51.96872, 7.59093],
  ['S33° 52.128 E151° 12.558', -33.8688, 151.2093],
  [`-0°30' -0°15'`, -0.5, -0.25],
  [`45°,-90°0'0.5"`, 45, -90.00014],
  ['33d52mS 151d12mE', -33.86667, 151.2],
  ['33d52m07sS 151d12m33sE', -33.86861, 151.20917],
  ['3735N 10513W', 37.58333, -105.21667],
  ['395700N 751000W', 39.95, -75.16667],
  ['90, -180', 90, -180],
])('reads %s', (text, lat, lon) => {
  expectPosition(text, lat, lon);
});

test.each([
  ['DM77', 37.5, -105],
  ['dm77jo', 37.60417, -105.20833],
  ['DM77jo30', 37.58542, -105.22083],
  ['DM77jo30kf', 37.58429, -105.22135],
  ['AA00', -89.5, -179],
  ['RR99xx', 89.97917, 179.95833],
])('reads the locator %s as the centre of its square', (text, lat, lon) => {
  expectPosition(text, lat, lon);
});

test.each([
  ['91, 10', 'latitudeOutOfRange'],
  ['-105.2217, 37.5842', 'latitudeOutOfRange'],
  ['90°00\'01"N 10°E', 'latitudeOutOfRange'],
  ['geo:95,10', 'latitudeOutOfRange'],
  ['37, -181', 'longitudeOutOfRange'],
  [`37°60'N 105°13'W`, 'minutesOutOfRange'],
  [`37°35'60"N 105°13'18"W`, 'minutesOutOfRange'],
  ['37 65 10 13', 'minutesOutOfRange'],
  ['37N 105S', 'conflictingHemispheres'],
  ['37E 105W', 'conflictingHemispheres'],
  ['-37N 105W', 'conflictingHemispheres'],
  ['lat 37E lon 105W', 'conflictingHemispheres'],
  ['37,105', 'ambiguous'],
  ['37,5,105', 'ambiguous'],
  ['37.5, -105.2, 3169', 'ambiguous'],
  ['37.5 - 105.2', 'ambiguous'],
  ['37.58.42', 'ambiguous'],
  ['geo:37.5,-105.2;crs=nad27', 'ambiguous'],
  ['37.5842', 'incomplete'],
  ['37,5842', 'incomplete'],
  ['37.5842,', 'incomplete'],
  ['37.5842, -', 'incomplete'],
  ['N37 35', 'incomplete'],
  [`37°35'03"N`, 'incomplete'],
  [`37°35'03"N 105°13'18"`, 'incomplete'],
  ['37.5842N 105.2217', 'incomplete'],
  ['373503N 10513W', 'incomplete'],
  ['376503N 1051318W', 'minutesOutOfRange'],
  ['geo:37.5', 'linkWithoutPosition'],
  ['geo:0,0?q=Denver', 'linkWithoutPosition'],
])('rejects %s as %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'invalid', reason });
});

test.each([
  '',
  'Denver',
  'N',
  'West',
  'S Bend',
  'Nelson',
  'Paris 15',
  '100 Mile House',
  '6th of October City',
  '80203',
  'ZZ99',
  'RH10 1AA',
  'K1A 0B1',
  '3rd Mesa',
  'Biel/Bienne',
  'St.Gallen/SG',
  'Long Beach 2',
])('treats %j as a place name', (text) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'text' });
});

describe('round trip', () => {
  // Hundredths of an arc-second, which every notation below writes to within 1e-6°.
  const UNITS_PER_DEGREE = 360_000;
  const createAngle = (maxDeg) =>
    fc.integer({
      min: -maxDeg * UNITS_PER_DEGREE,
      max: maxDeg * UNITS_PER_DEGREE,
    });
  const MAGNITUDE_FORMATS = [
    (units) => (units / 360_000).toFixed(7),
    (units) => `${(units / 360_000).toFixed(7)}°`,
    (units) =>
      `${Math.floor(units / 360_000)} ${((units % 360_000) / 6000).toFixed(5)}`,
    (units) =>
      `${Math.floor(units / 360_000)}°${Math.floor(units / 6000) % 60}′${((units % 6000) / 100).toFixed(2)}″`,
  ];
  const DIRECTION_FORMATS = [
    (magnitude, letter) =>
      'SW'.includes(letter) ? `-${magnitude}` : magnitude,
    (magnitude, letter) => `${letter}${magnitude}`,
    (magnitude, letter) => `${magnitude} ${letter}`,
  ];

  test('a position in any notation parses back to itself', () => {
    const input = fc.record({
      lat: createAngle(90),
      lon: createAngle(180),
      formatMagnitude: fc.constantFrom(...MAGNITUDE_FORMATS),
      formatDirection: fc.constantFrom(...DIRECTION_FORMATS),
      separator: fc.constantFrom(' ', ', ', ';', '\t'),
      decimalMark: fc.constantFrom('.', ','),
    });
    fc.assert(
      fc.property(
        input,
        ({
          lat,
          lon,
          formatMagnitude,
          formatDirection,
          separator,
          decimalMark,
        }) => {
          const text = [
            formatDirection(
              formatMagnitude(Math.abs(lat)),
              lat < 0 ? 'S' : 'N'
            ),
            formatDirection(
              formatMagnitude(Math.abs(lon)),
              lon < 0 ? 'W' : 'E'
            ),
          ]
            .join(separator)
            .replaceAll('.', decimalMark);
          expectPosition(
            text,
            lat / UNITS_PER_DEGREE,
            lon / UNITS_PER_DEGREE,
            6
          );
        }
      ),
      { seed: 1, numRuns: 2000 }
    );
  });

  test('arbitrary coordinate characters never give a position out of range', () => {
    const unit = fc.constantFrom(...`0123456789 .,-°'"NSEW`);
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 14 }), (text) => {
        const { position = { lat: 0, lon: 0 } } = parseCoordinates(text);
        return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180;
      }),
      { seed: 1, numRuns: 2000 }
    );
  });
});

test.each(['48° 8′ 14″ N, 11° 34′ 32″ O', 'N 40.419 O 3.692'])(
  'does not guess whether the O of %s is east or west',
  (text) => {
    expect(parseCoordinates(text).reason).toBe('ambiguousHemisphere');
  }
);
