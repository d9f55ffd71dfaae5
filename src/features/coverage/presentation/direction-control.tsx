import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

import { DIRECTIONS } from '../domain/direction';
import { useCoverage } from './coverage-store';

/** Chooses the one direction in which sweeps and routes are read. */
export function DirectionControl() {
  const direction = useCoverage((state) => state.direction);
  const setDirection = useCoverage((state) => state.setDirection);
  return (
    <SegmentedControl
      isStretched
      label={t('legendDirections')}
      options={DIRECTIONS}
      value={direction}
      getOptionLabel={(option) => t(`legendDirectionOption.${option}`)}
      onChange={setDirection}
    />
  );
}
