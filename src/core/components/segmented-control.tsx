import { View } from 'react-native';

import { shadows } from '../theme/palettes';
import {
  compactFontScale,
  maxFontScale,
  radii,
  sizes,
  spacing,
} from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  readonly getOptionLabel?: (option: Value) => string;
  /** Divides the available width between the options. */
  readonly isStretched?: boolean;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel = String,
  isStretched = false,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.target, isStretched && styles.stretchedTarget]}
        >
          <View
            style={[
              styles.segment,
              isStretched && styles.stretchedSegment,
              option === value && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="labelStrong"
              maxFontSizeMultiplier={
                isStretched ? compactFontScale : maxFontScale
              }
              color={option === value ? 'text' : 'textSecondary'}
            >
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const TRACK_INSET = (sizes.touchTarget - sizes.control) / 2;

const useStyles = createThemedStyles((palette) => ({
  group: {
    flexDirection: 'row',
    flexShrink: 1,
    paddingHorizontal: spacing.xxs,
  },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.field,
    backgroundColor: palette.field,
  },
  target: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: TRACK_INSET + spacing.xxs,
  },
  stretchedTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.segment,
  },
  stretchedSegment: { paddingHorizontal: spacing.xxs },
  selectedSegment: {
    backgroundColor: palette.selectedSegment,
    boxShadow: shadows.control,
  },
}));
