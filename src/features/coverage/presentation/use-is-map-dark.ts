import { useColorSchemeName } from '@/core/theme/use-theme';
import { useSettings } from '@/features/app-settings/presentation/settings-store';

/** Satellite imagery is dark in either colour scheme. */
export function useIsMapDark(): boolean {
  const isSatellite = useSettings(
    (state) => state.settings.baseMap === 'satellite'
  );
  return useColorSchemeName() === 'dark' || isSatellite;
}
