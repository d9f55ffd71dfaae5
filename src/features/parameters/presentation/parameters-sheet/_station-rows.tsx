import { PickerRow } from '@/core/components/picker-row';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import type { Unit } from '@/core/units/unit';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import {
  type Propagation,
  type Station,
  STATION_PARAMETERS,
} from '@/features/project/domain/parameters';

import { bindFields, getChoiceProps } from '../form/bind-fields';
import { NumberRow } from '../form/number-row';

export interface StationRowProps {
  readonly section: string;
  readonly station: Station;
  readonly updateStation: (changes: Partial<Station>) => void;
}

function bindStation({ section, station, updateStation }: StationRowProps) {
  return bindFields(section, STATION_PARAMETERS, station, updateStation);
}

export function HeightRow({
  label,
  ...props
}: StationRowProps & { readonly label: string }) {
  const bind = bindStation(props);
  return (
    <NumberRow {...bind('heightM')} label={label}>
      <SegmentedControl
        {...getChoiceProps(bind('heightRef'))}
        label={t('heightReference', { field: label })}
        getOptionLabel={(reference) => t(`heightRef.${reference}`)}
      />
    </NumberRow>
  );
}

interface PowerRowProps extends StationRowProps {
  readonly label: string;
  readonly isOptional: boolean;
  readonly isUnitControlInline?: boolean;
}

export function PowerRow({
  label,
  isOptional,
  isUnitControlInline,
  ...props
}: PowerRowProps) {
  const defaultUnitSymbol = useSettings((state) => state.settings.powerUnit);

  function storeUnit({ symbol }: Unit) {
    const powerUnit = STATION_PARAMETERS.powerUnit.options.find(
      (option) => option === symbol && option !== defaultUnitSymbol
    );
    props.updateStation({ powerUnit: powerUnit ?? null });
  }

  return (
    <NumberRow
      {...bindStation(props)('powerDbm')}
      label={label}
      isOptional={isOptional}
      placeholder={t('fieldNoPower')}
      initialUnitSymbol={props.station.powerUnit}
      isUnitControlInline={isUnitControlInline}
      onUnitChange={storeUnit}
    />
  );
}

export function SurroundingsRow({
  propagation: { model, clutter },
  ...props
}: StationRowProps & { readonly propagation: Propagation }) {
  const isHata = model === 'hata' || model === 'cost231';
  const hasClutter = model === 'p1812' && clutter !== 'none';
  return (
    <PickerRow
      {...getChoiceProps(bindStation(props)('surroundings'))}
      accessibilityLabel={t('fieldLabel', {
        section: props.section,
        field: t('field.surroundings'),
      })}
      note={
        isHata || hasClutter
          ? t(`surroundingsCoveredBy.${isHata ? 'areaType' : 'clutter'}`)
          : undefined
      }
      getOptionLabel={(option) => t(`surroundingsOption.${option}`)}
      getOptionDetail={(option) => t(`surroundingsHelp.${option}`)}
    />
  );
}
