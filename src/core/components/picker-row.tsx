import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './row';
import { Touchable } from './touchable';

interface PickerRowProps<Value> {
  readonly label: string;
  /** Read by screen readers in place of `label`, before the value. */
  readonly accessibilityLabel?: string;
  readonly options: readonly Value[];
  readonly value: Value | undefined;
  /** Shown when `value` is undefined. */
  readonly placeholder?: string;
  /** Shown under the row. */
  readonly note?: string;
  /** Shown above the options. */
  readonly header?: ReactNode;
  /** Must be unique among the options. */
  readonly getOptionLabel: (option: Value) => string;
  readonly getOptionDetail?: (option: Value) => string;
  /** A button after the option. */
  readonly renderOptionAction?: (option: Value) => ReactNode;
  readonly onChange: (value: Value) => void;
}

/** A row that opens into its list of options. */
export function PickerRow<Value>({
  label,
  accessibilityLabel,
  options,
  value,
  placeholder,
  note,
  header,
  getOptionLabel,
  getOptionDetail,
  renderOptionAction,
  onChange,
}: PickerRowProps<Value>) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueLabel = value === undefined ? placeholder : getOptionLabel(value);

  function selectOption(option: Value) {
    onChange(option);
    setIsExpanded(false);
  }

  return (
    <View>
      <Row
        label={label}
        accessibilityLabel={
          accessibilityLabel && `${accessibilityLabel}, ${valueLabel}`
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.value}>
          <AppText
            color={isExpanded ? 'accent' : 'textSecondary'}
            numberOfLines={1}
          >
            {valueLabel}
          </AppText>
          <Icon
            name={isExpanded ? 'chevronUp' : 'chevronDown'}
            color="textSecondary"
          />
        </View>
      </Row>
      {note && (
        <AppText variant="label" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
      {isExpanded && header && <View style={styles.header}>{header}</View>}
      {isExpanded && (
        <View
          role="radiogroup"
          aria-label={accessibilityLabel ?? label}
          style={styles.options}
        >
          {options.map((option) => (
            <View
              key={getOptionLabel(option)}
              style={[
                styles.optionRow,
                option === value && styles.selectedOption,
              ]}
            >
              <Touchable
                role="radio"
                aria-checked={option === value}
                onPress={() => selectOption(option)}
                style={styles.option}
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
              {renderOptionAction?.(option)}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.lg },
  options: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  optionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
  },
  selectedOption: { backgroundColor: palette.accentTint },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  texts: { flex: 1 },
}));
