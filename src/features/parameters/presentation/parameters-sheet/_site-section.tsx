import { View } from 'react-native';

import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useIsOffered } from '@/features/connection/presentation/use-is-offered';
import {
  POSITION_PARAMETERS,
  PROPAGATION_PARAMETERS,
  STATION_PARAMETERS,
  SWEEP_PARAMETERS,
} from '@/features/project/domain/parameters';
import type { Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { bindFields } from '../form/bind-fields';
import { NumberRow } from '../form/number-row';
import { AntennaRow } from './_antenna-row';
import { BandWarning } from './_band-warning';
import { EirpRow } from './_eirp-row';
import { RadioRow } from './_radio-row';
import { ScopeRow, useHasOtherSites } from './_scope-row';
import { HeightRow, PowerRow, SurroundingsRow } from './_station-rows';
import type { SectionProps } from './_use-form-values';

interface SiteSectionProps extends SectionProps {
  /** Undefined while the transmitter is not placed. */
  readonly site: Site | undefined;
  readonly isTitled: boolean;
  readonly onEditAntenna: () => void;
}

export function SiteSection({
  site,
  isTitled,
  onEditAntenna,
  ...form
}: SiteSectionProps) {
  const { values, updateValues, updateStation } = form;
  const project = useProject((state) => state.project);
  const hasOtherSites = useHasOtherSites();
  // A pattern that is set can always be removed.
  const hasAntenna = useIsOffered('antenna') || values.station.antenna !== null;
  const hasSurroundings = useIsOffered('surroundings');
  const isTransmitter = !site || site.id === project.activeSiteId;
  const isPositionOptional =
    !site && values.lat === null && values.lon === null;

  const section = isTransmitter ? t('transmitter') : t('siteSection');
  const stationProps = { section, station: values.station, updateStation };
  const bindPosition = bindFields(
    section,
    POSITION_PARAMETERS,
    values,
    updateValues
  );
  const bindSweep = bindFields(section, SWEEP_PARAMETERS, values, updateValues);
  const bindStation = bindFields(
    section,
    STATION_PARAMETERS,
    values.station,
    updateStation
  );
  const bindPropagation = bindFields(
    section,
    PROPAGATION_PARAMETERS,
    values.propagation,
    form.updatePropagation
  );

  const title = site?.name
    ? t('namedTransmitter', { name: site.name })
    : section;
  return (
    <>
      <Section title={isTitled ? title : undefined}>
        <NumberRow {...bindPosition('lat')} isOptional={isPositionOptional} />
        <NumberRow {...bindPosition('lon')} isOptional={isPositionOptional} />
        <HeightRow {...stationProps} label={t('field.heightM')} />
        {hasSurroundings && (
          <SurroundingsRow {...stationProps} propagation={values.propagation} />
        )}
        <View>
          <NumberRow {...bindPropagation('freqMHz')} />
          <BandWarning {...form} />
        </View>
        {(hasOtherSites || values.hasOwnPropagation) && (
          <ScopeRow
            label={t('propagationScope')}
            isOwn={values.hasOwnPropagation}
            onOverride={() => updateValues({ hasOwnPropagation: true })}
            onShare={() =>
              updateValues({
                hasOwnPropagation: false,
                propagation: project.propagation,
              })
            }
          />
        )}
        <NumberRow {...bindSweep('rangeM')} />
      </Section>
      <Section footer={t('siteSensitivityNote')}>
        <RadioRow {...stationProps} isPowerRequired={isTransmitter} />
        <PowerRow
          {...stationProps}
          label={t('field.powerDbm')}
          isOptional={!isTransmitter}
          isUnitControlInline
        />
        <NumberRow {...bindStation('gainDbi')} />
        {hasAntenna && <AntennaRow {...stationProps} onPress={onEditAntenna} />}
        <NumberRow {...bindStation('cableLossDb')} />
        <EirpRow station={values.station} />
        <NumberRow {...bindStation('sensitivityDbm')} />
      </Section>
    </>
  );
}
