import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Section } from '@/core/components/section';
import { useLayoutSize } from '@/core/components/use-layout-size';
import { t } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

const SECOND_MS = 1000;
const BAR_PERIOD_MS = 1400;
const BAR_WIDTH_FRACTION = 0.35;

interface SearchProgressProps {
  /** What the server is doing. */
  readonly description: string;
  readonly onCancel: () => void;
}

/** A pending search. The protocol reports no fraction, so the bar is indeterminate. */
export function SearchProgress({ description, onCancel }: SearchProgressProps) {
  const styles = useStyles();
  const elapsedS = useElapsedSeconds();

  return (
    <Section>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="detailStrong" aria-live="polite">
            {t('findSearching')}
          </AppText>
          <AppText variant="detail" color="textSecondary" style={styles.time}>
            {elapsedS > 0 && t('findElapsed', { seconds: elapsedS })}
          </AppText>
          <Button appearance="neutral" label={t('cancel')} onPress={onCancel} />
        </View>
        <IndeterminateBar />
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Section>
  );
}

function IndeterminateBar() {
  const styles = useStyles();
  const [{ width: trackWidth }, handleLayout] = useLayoutSize();
  const width = trackWidth * BAR_WIDTH_FRACTION;
  const phase = useSharedValue(0);

  useEffect(() => {
    // A bar at rest would read as a fraction, so it moves under Reduce Motion too, as a spinner does.
    const reduceMotion = ReduceMotion.Never;
    const pass = withTiming(1, { duration: BAR_PERIOD_MS, reduceMotion });
    phase.set(withRepeat(pass, -1, true, undefined, reduceMotion));
  }, [phase]);

  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: phase.get() * (trackWidth - width) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('findSearching')}
      onLayout={handleLayout}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, { width }, barStyle]} />
    </View>
  );
}

function useElapsedSeconds(): number {
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setSeconds((previous) => previous + 1),
      SECOND_MS
    );
    return () => clearInterval(timer);
  }, []);

  return seconds;
}

const useStyles = createThemedStyles((palette) => ({
  content: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: {
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: palette.control,
  },
  bar: {
    height: sizes.lossBarHeight,
    borderRadius: radii.full,
    backgroundColor: palette.accent,
  },
}));
