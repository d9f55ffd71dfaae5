import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon, type IconName } from '@/core/components/icon';
import { Section } from '@/core/components/section';
import { Touchable } from '@/core/components/touchable';
import { t, translateMessage } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatPowerDbm } from '@/core/units/power';
import { formatQuantity } from '@/core/units/quantity';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { shortenName } from '@/features/project/domain/names';
import { canTransmit } from '@/features/project/domain/parameters';

import type { LinkResult } from '../../domain/link-result';
import type { ResolvedEnd } from '../../domain/link-selection';
import { useLink } from '../link-store';
import { describeMargin, getEndLabel } from '../link-texts';
import { useOpenLink, useTalkBackResult } from '../use-open-link';
import { VERDICT_STYLES } from '../verdict-style';

const MAX_NAME_LENGTH = 16;
const MAX_SHORT_NAME_LENGTH = 10;

interface LinkDirectionsProps {
  readonly result: LinkResult;
  /** Leaves out the direction shown, whose margin the summary has. */
  readonly isTalkBackOnly?: boolean;
}

/** The direction shown, and talk-back if the receiver has a power. */
export function LinkDirections({
  result,
  isTalkBackOnly,
}: LinkDirectionsProps) {
  const palette = usePalette();
  const powerUnit = useSettings((state) => state.settings.powerUnit);
  const link = useOpenLink();
  const talkBackResult = useTalkBackResult();
  const talkBackRequest = useLink((state) => state.talkBack.request);
  const swapEnds = useLink((state) => state.swapEnds);
  const retryLink = useLink((state) => state.retryLink);
  if (!link) return null;

  const { transmitter, receiver } = link;
  const names = [transmitter, receiver].map(getEndLabel);
  const [from = '', to = ''] = names.map((name) =>
    shortenName(
      name,
      names,
      isTalkBackOnly ? MAX_SHORT_NAME_LENGTH : MAX_NAME_LENGTH
    )
  );
  const formatPower = ({ station }: ResolvedEnd) =>
    canTransmit(station) ? formatPowerDbm(station.powerDbm, powerUnit) : '';
  // On the heat map too, talk-back is always the mobile station's direction.
  const reverseTitle = t(transmitter.isMobile ? 'talkOut' : 'talkBack');
  // On its own, the row is the only one that can name the two sites.
  const reverseDetail =
    isTalkBackOnly && !transmitter.isMobile && !receiver.isMobile
      ? t('linkDirection', { from: to, to: from })
      : formatPower(receiver);
  const failure =
    talkBackRequest.status === 'failed' && talkBackRequest.failure;

  return (
    <Section>
      {!isTalkBackOnly && (
        <DirectionRow
          icon="arrowRight"
          title={t('linkDirection', { from, to })}
          detail={formatPower(transmitter)}
        >
          <Margin result={result} />
        </DirectionRow>
      )}
      {canTransmit(receiver.station) && (
        <Touchable
          testID="talk-back"
          accessibilityHint={t(failure ? 'retry' : 'swapEnds')}
          onPress={failure ? retryLink : swapEnds}
        >
          <DirectionRow
            icon="arrowLeft"
            title={reverseTitle}
            detail={failure ? translateMessage(failure.message) : reverseDetail}
          >
            {talkBackResult && <Margin result={talkBackResult} />}
            {talkBackRequest.status === 'loading' && (
              <ActivityIndicator color={palette.textSecondary} />
            )}
            {failure && (
              <AppText variant="detailStrong" color="accent">
                {t('retry')}
              </AppText>
            )}
          </DirectionRow>
        </Touchable>
      )}
    </Section>
  );
}

interface DirectionRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
  readonly children: ReactNode;
}

function DirectionRow({ icon, title, detail, children }: DirectionRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" size="small" />
      <View style={styles.texts}>
        <AppText variant="detailStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function Margin({ result }: { readonly result: LinkResult }) {
  const { icon, text: color } = VERDICT_STYLES[result.verdict];
  return (
    <View style={styles.margin}>
      <Icon name={icon} color={color} size="small" />
      <AppText variant="detailStrong" color={color}>
        {formatQuantity(describeMargin(result))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  margin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
