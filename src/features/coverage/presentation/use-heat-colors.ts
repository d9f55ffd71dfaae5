import { useMemo } from 'react';

import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import { createHeatColors } from '../domain/heat-colors';

export function useHeatColors(): readonly string[] {
  const lowColor = usePreferences((state) => state.settings.heatLowColor);
  const highColor = usePreferences((state) => state.settings.heatHighColor);
  return useMemo(
    () => createHeatColors(lowColor, highColor),
    [lowColor, highColor]
  );
}
