import * as fc from 'fast-check';

import { translateMessage } from '@/core/i18n/translate';
import { parsePatternFile } from '@/features/parameters/domain/pattern-file';

import { createMsiText } from '../../support/pattern-files';

const parseText = (text) =>
  parsePatternFile(text).match((file) => file, translateMessage);
const createValues = (count, getValue) =>
  Array.from({ length: count }, (_, index) => getValue(index));

describe('an MSI file', () => {
  it.each([
    ['GAIN 15.0 dBd', 17.15],
    ['GAIN 15.0', 17.15],
    ['Gain\t15,0 dBi', 15],
    ['', null],
  ])('with "%s" has a gain of %s dBi', (gainLine, expected) => {
    expect(parseText(createMsiText({ gainLine })).gainDbi).toBe(expected);
  });

  it('keeps its attenuations however it was saved', () => {
    const plane = fc
      .array(fc.nat(6000), { minLength: 359, maxLength: 359 })
      .map((values) => [0, ...values.map((value) => value / 100)]);
    const resave = fc.constantFrom(
      (text) => text.replace(/\n/g, '\r\n'),
      (text) => text.replace(/\./g, ','),
      (text) => text.replace(/ /g, '\t'),
      (text) => text.replace(/\n/g, '\n\n').toLowerCase(),
      (text) => text.replace(/^(\d+) /gm, '$1 -')
    );
    fc.assert(
      fc.property(
        plane,
        plane,
        resave,
        (horizontalDb, verticalDb, resaveText) => {
          expect(
            parseText(resaveText(createMsiText({ horizontalDb, verticalDb })))
          ).toMatchObject({ horizontalDb, verticalDb });
        }
      ),
      { seed: 450, numRuns: 15 }
    );
  });

  it('is interpolated from coarser steps, across north too', () => {
    const { horizontalDb } = parseText(
      'HORIZONTAL 4\n0 0\n90 9\n180 27\n270 18\nVERTICAL 1\n0 0'
    );

    expect([10, 100, 350].map((angleDeg) => horizontalDb[angleDeg])).toEqual([
      1, 11, 2,
    ]);
  });

  it('is refused when it is cut off', () => {
    expect(parseText(createMsiText().slice(0, -100))).toMatch(
      /vertical pattern is missing or cut off/
    );
  });

  it('is refused with the number of a damaged line', () => {
    expect(parseText('HORIZONTAL 2\n0 0\n180 x\nVERTICAL 1\n0 0')).toMatch(
      /^Line 3 /
    );
  });
});

describe('a Radio Mobile file', () => {
  /** Its peak is 10° below the horizon, which is 100 lines after the zenith. */
  const getElevationGainDb = (index) => -Math.abs(index - 100) / 10;
  const createText = (elevationCount) =>
    [
      ...createValues(360, (index) => -1 - index / 100),
      ...createValues(elevationCount, getElevationGainDb),
    ].join('\n');

  it.each([180, 181, 360])(
    'with %d elevations has its peak below the horizon',
    (count) => {
      const { verticalDb } = parseText(createText(count));

      expect([verticalDb[10], verticalDb[0], verticalDb[270]]).toEqual([
        0, 1, 10,
      ]);
    }
  );

  it('mirrors the front half of version 2 to the rear', () => {
    expect(parseText(createText(181)).verticalDb[170]).toBe(0);
  });

  it('does not count the tilt again in the horizontal plane', () => {
    expect(parseText(createText(360)).horizontalDb.slice(0, 2)).toEqual([
      0, 0.01,
    ]);
  });

  it('has no vertical pattern in version 1', () => {
    expect(parseText(createText(0)).verticalDb).toEqual(Array(360).fill(0));
  });

  it('is refused with another number of values', () => {
    expect(parseText(createText(100))).toMatch(/has 460 values/);
  });
});

it('gives a message for any other text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(parseText(text)).toEqual(expect.any(String));
    }),
    { seed: 450 }
  );
});
