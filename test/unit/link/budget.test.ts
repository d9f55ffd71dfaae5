import * as fc from 'fast-check';

import {
  listBudgetRows,
  roundLevels,
} from '@/features/link/domain/budget-rows';
import { findLossCause } from '@/features/link/domain/loss-cause';
import {
  describeBudgetRow,
  describeMargin,
  describeReceived,
} from '@/features/link/presentation/link-texts';

import { createLink } from '../../support/link-fixtures';

const RECEIVER = { sensitivityDbm: -95 };

function listRowTexts(link) {
  return listBudgetRows(link)
    .map(describeBudgetRow)
    .map(({ label, value }) => `${label} ${value}`.replace(/\s/g, ' '));
}

describe('the verdict', () => {
  it.each([
    [-85, 'closes', '+10.0'],
    [-85.04, 'marginal', '+9.9'],
    [-95, 'marginal', '0.0'],
    [-95.01, 'fails', '−0.1'],
  ])('for %d dBm against −95 dBm is %s at %s dB', (rxDbm, verdict, figure) => {
    const link = createLink({ rxDbm, parameters: { receiver: RECEIVER } });

    expect([link.verdict, describeMargin(link).figure]).toEqual([
      verdict,
      figure,
    ]);
  });

  it('closes at exactly 10 dB despite floating-point error', () => {
    const receiver = { sensitivityDbm: -128.2 };

    expect(
      createLink({ rxDbm: -118.2, parameters: { receiver } }).verdict
    ).toBe('closes');
  });

  it('closes over an obstructed path that has the margin', () => {
    expect(createLink({ rxDbm: -80, pathClass: 'terrain' }).verdict).toBe(
      'closes'
    );
  });

  it('ignores the margin and verdict of the server', () => {
    expect(
      createLink({ rxDbm: -120, marginDb: 30, verdict: 'closes' })
    ).toMatchObject({
      marginDb: -10,
      verdict: 'fails',
    });
  });
});

describe('budget rows', () => {
  it('list the power, each cable, the gains and the server’s losses', () => {
    const link = createLink({
      parameters: {
        transmitter: { powerDbm: 40, cableLossDb: 2, gainDbi: 6 },
        receiver: { cableLossDb: 0.5, gainDbi: 1 },
      },
      losses: [
        { name: 'Free-space loss', db: 110 },
        { name: 'Ground reflection', db: -3 },
      ],
      rxDbm: -62.5,
    });

    expect(listRowTexts(link)).toEqual([
      'Transmit power +40.0 dBm',
      'Transmitter cable −2.0 dB',
      'Receiver cable −0.5 dB',
      'Antenna gains +7.0 dB',
      'Free-space loss −110.0 dB',
      'Ground reflection +3.0 dB',
    ]);
  });

  it('end in a received power that is the displayed sensitivity plus the displayed margin', () => {
    const link = createLink({
      rxDbm: -100.04,
      parameters: { receiver: { sensitivityDbm: -116.25 } },
    });

    expect(roundLevels(link)).toEqual({
      sensitivityDbm: -116.3,
      marginDb: 16.2,
      rxDbm: -100.1,
    });
  });

  it('leave out a cable without loss', () => {
    expect(listRowTexts(createLink()).join()).not.toMatch(/cable/);
  });

  it('show the loss that the server leaves unexplained', () => {
    const link = createLink({
      parameters: { transmitter: { powerDbm: 40 } },
      rxDbm: -84,
    });

    expect(listRowTexts(link).at(-1)).toBe('Other −7.0 dB');
  });

  it('add up, as displayed, to the displayed received power', () => {
    const generateDb = (min, max) =>
      fc
        .integer({ min: min * 1000, max: max * 1000 })
        .map((value) => value / 1000);
    const readTenths = (text) =>
      Math.round(10 * parseFloat(text.replace('−', '-').replace(',', '')));
    const inputs = fc.record({
      parameters: fc.record({
        transmitter: fc.record({
          powerDbm: generateDb(0, 50),
          gainDbi: generateDb(-20, 60),
          cableLossDb: generateDb(0, 10),
        }),
        receiver: fc.record({
          gainDbi: generateDb(-20, 60),
          cableLossDb: generateDb(0, 10),
        }),
      }),
      losses: fc.array(
        fc.record({ name: fc.constant('Loss'), db: generateDb(-6, 150) }),
        { maxLength: 5 }
      ),
      residualDb: fc.oneof(fc.constant(0), generateDb(-1, 1)),
    });

    fc.assert(
      fc.property(inputs, ({ parameters, losses, residualDb }) => {
        const { transmitter, receiver } = parameters;
        const rxDbm =
          transmitter.powerDbm +
          (transmitter.gainDbi - transmitter.cableLossDb) +
          (receiver.gainDbi - receiver.cableLossDb) -
          losses.reduce((sum, loss) => sum + loss.db, residualDb);

        const sumTenths = listBudgetRows(
          createLink({ parameters, losses, rxDbm })
        )
          .map((row) => readTenths(describeBudgetRow(row).value))
          .reduce((sum, tenths) => sum + tenths);

        expect(sumTenths).toBe(
          readTenths(describeReceived(createLink({ rxDbm })).figure)
        );
      }),
      { seed: 450, numRuns: 300 }
    );
  });
});

it('names a cause with the figure that the budget shows', () => {
  const link = createLink({
    losses: [
      { name: 'Free-space loss', db: 120 },
      { name: 'Clutter', db: 26.94 },
    ],
    rxDbm: 36.99 + 3 - 146.94,
  });

  expect(findLossCause(link).db).toBe(-listBudgetRows(link).at(-1).db);
});
