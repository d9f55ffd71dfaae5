import { SUPPORTED_OPTIONS } from '@ridgelink/protocol';
import { View } from 'react-native';

import { PickerRow } from '@/core/components/picker-row';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { useIsOffered } from '@/features/connection/presentation/use-is-offered';
import { PROPAGATION_PARAMETERS } from '@/features/project/domain/parameters';

import { bindFields, getChoiceProps } from '../form/bind-fields';
import { BandWarning } from './_band-warning';
import type { SectionProps } from './_use-form-values';
import { WeatherSection } from './_weather-section';

export function PropagationSection(form: SectionProps) {
  const { propagation } = form.values;
  const options = SUPPORTED_OPTIONS[propagation.model];
  const hasReliability = useIsOffered('reliability');
  const section = t('propagation');
  const bind = bindFields(
    section,
    PROPAGATION_PARAMETERS,
    propagation,
    form.updatePropagation
  );

  return (
    <>
      <Section title={section}>
        <View>
          <PickerRow
            {...getChoiceProps(bind('model'))}
            note={t(`modelHelp.${propagation.model}`)}
            getOptionLabel={(id) => t(`model.${id}`)}
            getOptionDetail={(id) => t(`modelHelp.${id}`)}
          />
          <BandWarning {...form} />
        </View>
        {options.includes('polarization') && (
          <Row label={t('field.polarization')}>
            <SegmentedControl
              {...getChoiceProps(bind('polarization'))}
              getOptionLabel={(id) => t(`polarization.${id}`)}
            />
          </Row>
        )}
        {options.includes('groundType') && (
          <PickerRow
            {...getChoiceProps(bind('groundType'))}
            getOptionLabel={(id) => t(`groundType.${id}`)}
          />
        )}
        {options.includes('clutter') && (
          <PickerRow
            {...getChoiceProps(bind('clutter'))}
            getOptionLabel={(id) => t(`clutter.${id}`)}
          />
        )}
        {options.includes('areaType') && (
          <PickerRow
            {...getChoiceProps(bind('areaType'))}
            getOptionLabel={(id) => t(`areaType.${id}`)}
          />
        )}
        {hasReliability && (
          <PickerRow
            {...getChoiceProps(bind('reliabilityPercent'))}
            note={t(`reliabilityHelp.${propagation.reliabilityPercent}`)}
            getOptionLabel={(percent) => t('reliabilityOption', { percent })}
            getOptionDetail={(percent) => t(`reliabilityHelp.${percent}`)}
          />
        )}
      </Section>
      {propagation.model === 'p530' && <WeatherSection {...form} />}
    </>
  );
}
