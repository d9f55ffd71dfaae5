import { useMemo } from 'react';

import { useSettings } from '@/features/app-settings/presentation/settings-store';

import { createHeatColors } from '../domain/heat-colors';

export function useHeatColors(): readonly string[] {
  const lowColor = useSettings((state) => state.settings.heatLowColor);
  const highColor = useSettings((state) => state.settings.heatHighColor);
  return useMemo(
    () => createHeatColors(lowColor, highColor),
    [lowColor, highColor]
  );
}
