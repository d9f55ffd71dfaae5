import { computeDeclinationDeg } from '@/features/sharing/domain/declination';

/** From NOAA's test values for WMM2025: time, altitude in km, latitude, longitude, declination. */
const NOAA_VALUES = [
  ['2025-01-01T00:00Z', 3, -50, -103, 27.96],
  ['2026-01-01T00:00Z', 34, -19, 43, -14.98],
  ['2027-01-01T00:00Z', 12, -63, 178, 57.87],
  ['2027-01-01T00:00Z', 61, 59, -77, -16.48],
  ['2027-01-01T00:00Z', 44, 22, 174, 6.46],
  ['2027-07-02T12:00Z', 0, -13, -59, -17.49],
  ['2027-07-02T12:00Z', 8, 62, 53, 19.39],
  ['2027-07-02T12:00Z', 16, 66, -178, 0.37],
  ['2028-07-02T00:00Z', 28, 54, -120, 15.43],
  ['2029-01-01T00:00Z', 95, -70, 42, -55.06],
];

it.each(NOAA_VALUES)(
  'matches NOAA at %s, %d km, %d°, %d°',
  (time, altitudeKm, lat, lon, expectedDeg) => {
    expect(
      computeDeclinationDeg({ lat, lon }, altitudeKm * 1000, new Date(time))
    ).toBeCloseTo(expectedDeg, 2);
  }
);

it('has no value where NOAA’s horizontal intensity is only 907 nT', () => {
  expect(
    computeDeclinationDeg({ lat: 87, lon: -154 }, 50_000, new Date('2029'))
  ).toBeNull();
});

it.each(['2024-12-31', '2030-01-01'])('has no value on %s', (day) => {
  expect(
    computeDeclinationDeg({ lat: 0, lon: 0 }, 0, new Date(day))
  ).toBeNull();
});
