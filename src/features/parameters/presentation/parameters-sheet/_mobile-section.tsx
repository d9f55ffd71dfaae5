import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useIsOffered } from '@/features/connection/presentation/use-is-offered';
import { STATION_PARAMETERS } from '@/features/project/domain/parameters';
import { useProject } from '@/features/project/presentation/project-store';

import { bindFields } from '../form/bind-fields';
import { NumberRow } from '../form/number-row';
import { AntennaRow } from './_antenna-row';
import { RadioRow } from './_radio-row';
import { ScopeRow, useHasOtherSites } from './_scope-row';
import { HeightRow, PowerRow, SurroundingsRow } from './_station-rows';
import type { SectionProps } from './_use-form-values';

interface MobileSectionProps extends SectionProps {
  readonly isTitled: boolean;
  readonly onEditAntenna: () => void;
}

export function MobileSection({
  isTitled,
  onEditAntenna,
  ...form
}: MobileSectionProps) {
  const { values, updateValues } = form;
  const projectMobile = useProject((state) => state.project.mobile);
  const hasOtherSites = useHasOtherSites();
  // A pattern that is set can always be removed.
  const hasAntenna = useIsOffered('antenna') || values.mobile.antenna !== null;
  const hasSurroundings = useIsOffered('surroundings');

  const section = t('receiver');
  const updateStation = form.updateMobile;
  const stationProps = { section, station: values.mobile, updateStation };
  const bindStation = bindFields(
    section,
    STATION_PARAMETERS,
    values.mobile,
    updateStation
  );

  return (
    <Section
      title={isTitled ? section : undefined}
      footer={t('talkBackPowerNote')}
    >
      {(hasOtherSites || values.hasOwnMobile) && (
        <ScopeRow
          label={t('mobileScope')}
          isOwn={values.hasOwnMobile}
          onOverride={() => updateValues({ hasOwnMobile: true })}
          onShare={() =>
            updateValues({ hasOwnMobile: false, mobile: projectMobile })
          }
        />
      )}
      <HeightRow {...stationProps} label={t('fieldAltitude')} />
      {hasSurroundings && (
        <SurroundingsRow {...stationProps} propagation={values.propagation} />
      )}
      <RadioRow {...stationProps} isPowerRequired={false} />
      <NumberRow {...bindStation('gainDbi')} />
      {hasAntenna && <AntennaRow {...stationProps} onPress={onEditAntenna} />}
      <NumberRow {...bindStation('cableLossDb')} />
      <NumberRow {...bindStation('sensitivityDbm')} />
      <PowerRow {...stationProps} label={t('fieldTalkBackPower')} isOptional />
    </Section>
  );
}
