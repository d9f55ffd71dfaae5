import {
  describeAvailability,
  describeChance,
  formatYearlyOutage,
} from '@/features/link/presentation/confidence-texts';

it.each([
  [0, 'under 5'],
  [0.024, 'under 5'],
  [0.03, 'about 5'],
  [0.68, 'about 70'],
  [0.96, 'about 95'],
  [0.98, 'over 95'],
  [1, 'over 95'],
])('a probability of %d reads "%s"', (probability, expected) => {
  expect(describeChance(probability).figure).toBe(expected);
});

it.each([
  [42.7, '42'],
  [99.47, '99.4'],
  [99.9, '99.9'],
  [99.9549, '99.95'],
  [99.9989, '99.998'],
  [99.9995, '>99.999'],
  [100, '>99.999'],
])('an availability of %d reads "%s"', (percent, expected) => {
  expect(describeAvailability({ percent }).figure).toBe(expected);
});

it.each([
  [30, 'under 2 min a year'],
  [3156, 'about 53\u00A0min a year'],
  // 0.05 % of a year.
  [15_779, 'about 4\u00A0h a year'],
  [315_576, 'about 4\u00A0days a year'],
])('an outage of %d s reads "%s"', (outageS, expected) => {
  expect(formatYearlyOutage(outageS)).toBe(expected);
});
