import { SegmentedControl } from '@/core/components/segmented-control';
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

interface RadiusControlProps {
  /** Read by screen readers. */
  readonly label: string;
  readonly optionsM: readonly number[];
  /** No option is selected for null, or for any other distance. */
  readonly radiusM: number | null;
  readonly onChange: (radiusM: number) => void;
}

export function RadiusControl({
  label,
  optionsM,
  radiusM,
  onChange,
}: RadiusControlProps) {
  const system = useLengthSystem();
  return (
    <SegmentedControl
      isStretched
      label={label}
      options={optionsM.map(String)}
      value={String(radiusM)}
      getOptionLabel={(option) => formatRadius(Number(option), system)}
      onChange={(option) => onChange(Number(option))}
    />
  );
}
