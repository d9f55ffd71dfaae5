import { parseCoordinates } from '@/features/places/domain/parse-coordinates';

export function expectPosition(text, lat, lon, digitCount = 4) {
  expect(parseCoordinates(text)).toMatchObject({
    kind: 'position',
    position: {
      lat: expect.closeTo(lat, digitCount),
      lon: expect.closeTo(lon, digitCount),
    },
  });
}
