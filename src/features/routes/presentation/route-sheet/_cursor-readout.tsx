import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { useLinkApi } from '@/features/link/presentation/link-store';
import { usePanelApi } from '@/features/panels/presentation/panel-store';
import { shortenName } from '@/features/project/domain/names';
import { listSiteNames } from '@/features/project/domain/project';
import { formatMargin } from '@/features/project/presentation/plan-texts';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { getMiddleM } from '../../domain/route-samples';
import {
  isViewCurrent,
  type RouteResult,
  type RouteView,
} from '../../domain/route-view';
import { formatRoutePosition, listResultSites } from '../route-texts';
import { ROUTE_VERDICT_STYLES } from '../route-verdict-style';
import { useCursorReading } from '../use-cursor-reading';

/** What one line holds in a narrow window. */
const MAX_SITE_NAME_LENGTH = 30;

/** The position and the margin under the cursor, and the best site if there are several. */
export function useCursorTexts(result: RouteResult | null) {
  const system = useLengthSystem();
  const project = useProject((state) => state.project);
  const reading = useCursorReading();
  if (!reading || !result) return null;

  const { sample, marginDb, verdict, siteIndex } = reading;
  const position = formatRoutePosition(getMiddleM(sample), system);
  const color = ROUTE_VERDICT_STYLES[verdict].text;
  const verdictText = t(`routeVerdict.${verdict}`);
  if (verdict === 'unknown')
    return { position, source: null, margin: verdictText, color };

  const sites = listResultSites(result, project);
  const siteName = shortenName(
    getSiteLabel(sites[siteIndex]!),
    listSiteNames(project),
    MAX_SITE_NAME_LENGTH
  );
  return {
    position,
    source: sites.length > 1 ? t('routeFromSite', { name: siteName }) : null,
    margin: `${verdictText} ${formatMargin(marginDb)}`,
    color,
  };
}

/**
 * Opens the link whose margin the cursor shows. Null for a stale margin, and unless the transmitter
 * serves the position, since a link to a point starts there.
 */
function useOpenCursorLink(view: RouteView): (() => void) | null {
  const link = useLinkApi();
  const panels = usePanelApi();
  const activeSiteId = useProject(({ project }) => project.activeSiteId);
  const reading = useCursorReading();
  if (!reading || reading.verdict === 'unknown' || !isViewCurrent(view))
    return null;
  const source = view.result?.request.sites[reading.siteIndex];
  if (source?.site.id !== activeSiteId) return null;
  const isTalkOut =
    view.thresholdsDbm[reading.siteIndex] ===
    source.plan.receiver.sensitivityDbm;

  return () => {
    link.getState().placeReceiver(reading.sample.position);
    // Without a server, the store shows a toast instead.
    if (!link.getState().selection) return;
    if (!isTalkOut) link.getState().swapEnds();
    panels.getState().openPanel({ type: 'link' });
    panels.getState().showSubject({ type: 'link' });
  };
}

export function CursorReadout({ view }: { readonly view: RouteView }) {
  const texts = useCursorTexts(view.result);
  const openLink = useOpenCursorLink(view);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: compactFontScale };
  const content = (
    <View style={styles.texts}>
      <View style={styles.line}>
        <AppText {...line} variant="labelStrong" style={styles.position}>
          {texts?.position ?? t('routeChartTitle')}
        </AppText>
        <AppText
          {...line}
          variant={texts ? 'labelStrong' : 'label'}
          color={texts?.color ?? 'textSecondary'}
          style={styles.margin}
        >
          {texts?.margin ?? (view.result && t('routeChartHint'))}
        </AppText>
      </View>
      {texts?.source && (
        <AppText {...line} variant="caption" color="textSecondary">
          {texts.source}
        </AppText>
      )}
    </View>
  );

  return openLink ? (
    <Touchable
      testID="route-readout"
      aria-label={t('routeOpenLink', { position: texts?.position ?? '' })}
      onPress={openLink}
      style={styles.readout}
    >
      {content}
      <Icon name="chevronRight" color="textSecondary" size="small" />
    </Touchable>
  ) : (
    <View testID="route-readout" style={styles.readout}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', gap: spacing.xs },
  position: { flex: 1 },
  margin: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
