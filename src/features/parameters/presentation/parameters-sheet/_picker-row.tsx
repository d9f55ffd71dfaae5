import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/row';
import { Touchable } from '@/core/components/touchable';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

interface PickerRowProps<Value> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value | null;
  /** Shown when `value` is null. */
  readonly placeholder?: string;
  readonly getOptionLabel: (option: Value) => string;
  readonly getOptionDetail?: (option: Value) => string;
  readonly onChange: (value: Value) => void;
}

/** A row that opens into its list of options. */
export function PickerRow<Value extends string>({
  label,
  options,
  value,
  placeholder,
  getOptionLabel,
  getOptionDetail,
  onChange,
}: PickerRowProps<Value>) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  function selectOption(option: Value) {
    onChange(option);
    setIsExpanded(false);
  }

  return (
    <View>
      <Row
        label={label}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText color={isExpanded ? 'accent' : 'textSecondary'}>
          {value === null ? placeholder : getOptionLabel(value)}
        </AppText>
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          color="textSecondary"
        />
      </Row>
      {isExpanded && (
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === value}
              onPress={() => selectOption(option)}
              style={[styles.option, option === value && styles.selectedOption]}
            >
              <View style={styles.texts}>
                <AppText
                  variant="bodyMedium"
                  color={option === value ? 'accent' : 'text'}
                >
                  {getOptionLabel(option)}
                </AppText>
                {getOptionDetail && (
                  <AppText variant="label" color="textSecondary">
                    {getOptionDetail(option)}
                  </AppText>
                )}
              </View>
              {option === value && <Icon name="check" color="accent" />}
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  options: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  selectedOption: { backgroundColor: palette.accentTint },
  texts: { flex: 1 },
}));
