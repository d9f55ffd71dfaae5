import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { StatusRow } from '@/core/components/status-row';
import { type Message, t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { usePalette } from '@/core/theme/use-theme';
import { formatTrimmed } from '@/core/units/format-number';
import {
  describeHeight,
  formatHeight,
  type LengthSystem,
} from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { isSamePosition } from '@/features/project/domain/plan';

import { HIGH_POINT_RADII_M } from '../../domain/radius-options';
import type { SearchArea } from '../../domain/search-query';
import { formatRadius, RadiusControl } from '../radius-control';
import { RequestStatus } from '../request-status';
import { useAreaFraming } from '../use-area-framing';
import { useHighPoint } from './high-point-store';
import {
  type HighPointPin,
  useHighPointArea,
  useHighPointPin,
} from './use-high-point-pin';
import { useMovePin } from './use-move-pin';

interface HighPointSheetProps {
  readonly onClose: () => void;
}

/** Moves a site or the receiver to the highest ground nearby. It closes when that pin is removed. */
export function HighPointSheet({ onClose }: HighPointSheetProps) {
  const pin = useHighPointPin();
  const area = useHighPointArea();
  useEffect(() => {
    if (!area) onClose();
  }, [area, onClose]);
  return pin && area && <PinSheet pin={pin} area={area} onClose={onClose} />;
}

interface PinSheetProps extends HighPointSheetProps {
  readonly pin: HighPointPin;
  readonly area: SearchArea;
}

function PinSheet({ pin, area, onClose }: PinSheetProps) {
  const { haptics } = useServices();
  const palette = usePalette();
  const system = useLengthSystem();
  const showSubject = usePanels((state) => state.showSubject);
  const { request, setRadiusIndex, findHighPoint, cancelRequest } =
    useHighPoint((state) => state);
  const movePin = useMovePin();
  /** The area in which the pin turned out to be highest. */
  const [searchedArea, setSearchedArea] = useState<SearchArea | null>(null);
  const optionsM = HIGH_POINT_RADII_M[system];
  const radius = formatRadius(area.radiusM, system);
  useAreaFraming(area);
  // An answer for another disc, or after the sheet has closed, must move nothing.
  useEffect(() => cancelRequest, [area, cancelRequest]);

  function closeSheet() {
    onClose();
    if (pin.siteId === null) showSubject({ type: 'link' });
  }

  async function moveToHighPoint() {
    const { center, radiusM } = area;
    const response = await findHighPoint(center, radiusM, moveToHighPoint);
    if (!response) return;
    const position = normalizePosition(response);
    if (isSamePosition(position, normalizePosition(center)))
      return setSearchedArea(area);
    const { groundElevationM, startElevationM = null } = response;
    const gainM =
      startElevationM === null ? null : groundElevationM - startElevationM;
    movePin(
      pin,
      position,
      gainM ?? 0,
      describeMove(groundElevationM, gainM, system)
    );
    haptics.playImpact();
    closeSheet();
  }

  return (
    <FittedPanelSheet
      title={t('highPointTitle')}
      subtitle={t('highPointSubtitle', { name: pin.name, radius })}
      onClose={closeSheet}
    >
      <RadiusControl
        label={t('highPointRadius')}
        optionsM={optionsM}
        radiusM={area.radiusM}
        onChange={(radiusM) => setRadiusIndex(optionsM.indexOf(radiusM))}
      />
      <RequestStatus
        request={request}
        progress={
          <StatusRow
            button={
              <Button
                appearance="neutral"
                label={t('cancel')}
                onPress={cancelRequest}
              />
            }
          >
            <ActivityIndicator color={palette.textSecondary} aria-hidden />
            <AppText variant="detail" aria-live="polite">
              {t('findSearching')}
            </AppText>
          </StatusRow>
        }
        unsupportedTitle={t('highPointUnsupportedTitle')}
        onRetry={moveToHighPoint}
      >
        {searchedArea === area ? (
          <InlineMessage
            tone="success"
            text={t('highPointAlready', { radius })}
          />
        ) : (
          <Button
            appearance="filled"
            icon="mountain"
            label={t('highPointMove')}
            onPress={moveToHighPoint}
          />
        )}
      </RequestStatus>
    </FittedPanelSheet>
  );
}

function describeMove(
  groundElevationM: number,
  gainM: number | null,
  system: LengthSystem
): Message {
  const elevation = formatHeight(groundElevationM, system);
  if (gainM === null) return { key: 'highPointMoved', values: { elevation } };
  const gain = formatQuantity(
    describeHeight(gainM, system, (figure) =>
      formatTrimmed(figure, figure < 10 ? 1 : 0)
    )
  );
  return { key: 'highPointGained', values: { gain, elevation } };
}
