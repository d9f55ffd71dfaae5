import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { RowMessage } from '@/core/components/inline-message';
import { Row } from '@/core/components/row';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t, translateMessage } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import type { Unit } from '@/core/units/unit';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import type { NumberParameter } from '@/features/project/domain/parameter-declaration';

import {
  getDefaultUnit,
  QUANTITY_FORMATS,
} from '../../domain/quantity-formats';
import { NumberInput } from './_number-input';
import { UnitLabel } from './_unit-label';
import { useFieldText } from './_use-field-text';
import { useForm } from './form-context';

interface NumberRowProps<Value extends number | null> {
  readonly label: string;
  /** The section's title, which tells screen readers what the field belongs to. */
  readonly section: string;
  readonly parameter: NumberParameter<Value>;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** The default is whether the parameter may be unset. */
  readonly isOptional?: boolean;
  readonly placeholder?: string;
  /** The symbol of the unit to show first, in place of the default one. */
  readonly initialUnitSymbol?: string | null;
  readonly onUnitChange?: (unit: Unit) => void;
  /** Shows the unit control beside the input. Otherwise a tap on the unit opens it. */
  readonly isUnitControlInline?: boolean;
  /** A control after the input. */
  readonly children?: ReactNode;
}

export function NumberRow<Value extends number | null>({
  label,
  section,
  parameter,
  value,
  onChange,
  isOptional = parameter.defaultValue === null,
  placeholder = t('fieldNotSet'),
  initialUnitSymbol,
  onUnitChange,
  isUnitControlInline = false,
  children,
}: NumberRowProps<Value>) {
  const { registerInvalidInput } = useForm();
  const inputRef = useRef<TextInput>(null);
  const { units } = QUANTITY_FORMATS[parameter.quantity];
  const defaultUnit = useSettings((state) =>
    getDefaultUnit(parameter.quantity, state.settings)
  );
  const [unitSymbol, setUnitSymbol] = useState(initialUnitSymbol);
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const findUnit = (symbol: string | null | undefined) =>
    units.find((candidate) => candidate.symbol === symbol) ?? defaultUnit;
  const unit = findUnit(unitSymbol);
  const field = useFieldText({
    parameter,
    value,
    unit,
    isOptional,
    // Only an optional field reports null, and `Value` then includes it.
    onChange: (newValue) => onChange(newValue as Value),
  });
  const isInvalid = field.error !== null;
  const fieldLabel = t('fieldLabel', { section, field: label });

  useEffect(() => {
    if (isInvalid && inputRef.current)
      return registerInvalidInput(inputRef.current);
  }, [isInvalid, registerInvalidInput]);

  function selectUnit(symbol: string) {
    setUnitSymbol(symbol);
    setIsChoosingUnit(false);
    field.adoptUnit(findUnit(symbol));
    onUnitChange?.(findUnit(symbol));
  }

  const unitControl = (
    <SegmentedControl
      label={t('unitOf', { field: label })}
      options={units.map(({ symbol }) => symbol)}
      value={unit.symbol}
      onChange={selectUnit}
    />
  );
  return (
    <View>
      <Row label={label}>
        <NumberInput
          ref={inputRef}
          label={fieldLabel}
          unitSymbol={unit.symbol}
          text={field.text}
          placeholder={isOptional ? placeholder : ''}
          isSigned={unit.convertFromBase(parameter.range.min) < 0}
          isInvalid={isInvalid}
          onChangeText={field.changeText}
          onBlur={field.commitText}
        >
          {!isUnitControlInline && (
            <UnitLabel
              symbol={unit.symbol}
              fieldLabel={fieldLabel}
              isExpanded={isChoosingUnit}
              onPress={
                units.length > 1
                  ? () => setIsChoosingUnit(!isChoosingUnit)
                  : null
              }
            />
          )}
        </NumberInput>
        {isUnitControlInline && unitControl}
        {children}
      </Row>
      {isChoosingUnit && <View style={styles.unitChoices}>{unitControl}</View>}
      {field.error && (
        <RowMessage tone="error" text={translateMessage(field.error)} />
      )}
      {field.notice && (
        <RowMessage tone="warning" text={translateMessage(field.notice)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unitChoices: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
