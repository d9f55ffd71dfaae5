import type { GeoPoint } from '@ridgelink/protocol';
import { useMemo } from 'react';

import { t } from '@/core/i18n/translate';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { useLink } from '@/features/link/presentation/link-store';
import { useVisiblePanel } from '@/features/panels/presentation/panel-store';
import { findSite } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { HIGH_POINT_RADII_M } from '../../domain/radius-options';
import type { SearchArea } from '../../domain/search-query';
import { useHighPoint } from './high-point-store';

export interface HighPointPin {
  /** Null for the receiver. */
  readonly siteId: string | null;
  readonly name: string;
  readonly position: GeoPoint;
}

/** The pin whose high-point sheet is shown. Null without that sheet, or once the pin is gone. */
export function useHighPointPin(): HighPointPin | null {
  const panel = useVisiblePanel();
  const project = useProject((state) => state.project);
  const selection = useLink((state) => state.selection);
  if (panel?.type !== 'highPoint') return null;

  const { siteId } = panel;
  const site = findSite(project, siteId);
  if (site)
    return { siteId, name: getSiteLabel(site), position: site.position };
  return siteId === null && selection?.type === 'tap'
    ? { siteId, name: t('receiver'), position: selection.position }
    : null;
}

/** The disc in which that pin's high point is sought. */
export function useHighPointArea(): SearchArea | null {
  const center = useHighPointPin()?.position;
  const radiusIndex = useHighPoint((state) => state.radiusIndex);
  const radiusM = HIGH_POINT_RADII_M[useLengthSystem()][radiusIndex]!;
  return useMemo(
    () => (center ? { center, radiusM } : null),
    [center, radiusM]
  );
}
