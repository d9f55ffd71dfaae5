import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import { type LengthSystem, selectDistanceUnit } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

/** As `formatDistance`, without the decimal of a round distance. */
export function formatRadius(radiusM: number, system: LengthSystem): string {
  const { symbol, meters } = selectDistanceUnit(radiusM, system);
  const figure = formatTrimmed(radiusM / meters, 1);
  return formatQuantity({ figure, unit: symbol });
}

interface RadiusControlProps<Radius> {
  /** Read by screen readers. */
  readonly label: string;
  /** Null is the automatic radius. */
  readonly optionsM: readonly Radius[];
  readonly radiusM: Radius;
  readonly onChange: (radiusM: Radius) => void;
}

export function RadiusControl<Radius extends number | null>({
  label,
  optionsM,
  radiusM,
  onChange,
}: RadiusControlProps<Radius>) {
  const system = useLengthSystem();
  const formatOption = (optionM: Radius) =>
    optionM === null ? t('findAreaAuto') : formatRadius(optionM, system);
  const labels = optionsM.map(formatOption);

  return (
    <SegmentedControl
      isStretched
      label={label}
      options={labels}
      value={formatOption(radiusM)}
      onChange={(option) => onChange(optionsM[labels.indexOf(option)]!)}
    />
  );
}
