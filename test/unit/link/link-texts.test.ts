import {
  createNumberFormat,
  setNumberFormat,
} from '@/core/units/number-format';
import { listAimingValues } from '@/features/link/presentation/link-texts';

import { createLink, createProfile } from '../../support/link-fixtures';

it.each([
  ['.', ','],
  [',', '.'],
])(
  'calls a tilt that rounds to 0° level, with the decimal separator %p',
  (decimalSeparator, groupSeparator) => {
    setNumberFormat(createNumberFormat(decimalSeparator, groupSeparator));
    const link = createLink({
      profile: createProfile({ elevationsM: [1000, 900, 1000] }),
    });

    expect(listAimingValues(link, 'transmitter', 'metric')).toContainEqual({
      label: 'Tilt',
      value: 'Level',
    });
  }
);
