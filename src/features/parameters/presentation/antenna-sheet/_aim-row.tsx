import {
  computeBearingDeg,
  type GeoPoint,
  roundToDecimals,
} from '@ridgelink/protocol';
import { useEffect, useState } from 'react';

import { PickerRow } from '@/core/components/picker-row';
import { createRequestSlot } from '@/core/http/request-slot';
import { t } from '@/core/i18n/translate';
import { useConnectionApi } from '@/features/connection/presentation/connection-store';
import type { StationAntenna } from '@/features/project/domain/antenna';
import {
  DEFAULT_PROPAGATION,
  DEFAULT_SITE_STATION,
  type Station,
} from '@/features/project/domain/parameters';
import { buildCoverageRequest } from '@/features/project/domain/plan-request';
import {
  DEFAULT_SITE_SETUP,
  type Site,
} from '@/features/project/domain/project';
import { computeTiltDeg } from '@/features/project/domain/tilt';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { useForm } from '../form/form-context';

interface AimRowProps {
  readonly position: GeoPoint;
  readonly station: Station;
  readonly antenna: StationAntenna;
  readonly targets: readonly Site[];
  readonly updateAntenna: (changes: Partial<StationAntenna>) => void;
}

/** Turns the antenna toward another site. A sector keeps its downtilt; any other antenna is tilted to the site too. */
export function AimRow({
  position,
  station,
  antenna,
  targets,
  updateAntenna,
}: AimRowProps) {
  const connection = useConnectionApi();
  const { resetTypedTexts } = useForm();
  const [requestSlot] = useState(createRequestSlot);
  const [status, setStatus] = useState<'loading' | 'failed' | null>(null);
  useEffect(() => requestSlot.abortRequest, [requestSlot]);

  const getAzimuthDeg = (target: Site) =>
    roundToDecimals(computeBearingDeg(position, target.position), 2);

  /** Only the server knows the ground's elevation at both ends. The radio values do not affect it. */
  async function requestTilt(target: Site) {
    const { server, requestLink } = connection.getState();
    if (!server) return setStatus('failed');
    const { heightM, heightRef } = station;
    const request = buildCoverageRequest({
      server,
      transmitterPosition: position,
      transmitter: { ...DEFAULT_SITE_STATION, heightM, heightRef },
      receiver: target.station,
      propagation: DEFAULT_PROPAGATION,
      rangeM: DEFAULT_SITE_SETUP.rangeM,
      obstacles: [],
    });

    setStatus('loading');
    const response = await requestLink(
      server.url,
      { ...request, rxLat: target.position.lat, rxLon: target.position.lon },
      requestSlot.startRequest()
    );
    if (response.isErr())
      return response.error.code !== 'cancelled' && setStatus('failed');

    const { profile } = response.value;
    const far = profile.at(-1)!;
    updateAntenna({
      downtiltDeg: roundToDecimals(
        0 - computeTiltDeg(profile[0]!.losM, far.losM, far.dM),
        2
      ),
    });
    setStatus(null);
  }

  function aimAt(target: Site) {
    updateAntenna({ azimuthDeg: getAzimuthDeg(target) });
    resetTypedTexts();
    if (antenna.kind !== 'sector') void requestTilt(target);
  }

  return (
    <PickerRow
      label={t('aimAt')}
      options={targets}
      value={targets.find(
        (target) => getAzimuthDeg(target) === antenna.azimuthDeg
      )}
      placeholder={t('aimAtPlaceholder')}
      note={status ? t(`aimTilt.${status}`) : undefined}
      getOptionLabel={getSiteLabel}
      onChange={aimAt}
    />
  );
}
