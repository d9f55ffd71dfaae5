import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Callout } from '@/core/components/callout';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useLink } from '@/features/link/presentation/link-store';
import { useOpenLink } from '@/features/link/presentation/use-open-link';
import { usePanels } from '@/features/panels/presentation/panel-store';

import { createRelayQuery, isMastImpractical } from '../domain/relay';
import { useSiteSearch } from './site-search-store';

/** Whether a direction of the open link fails or is marginal. */
function useNeedsRelay(): boolean {
  return useLink(({ result, talkBack }) =>
    [result, talkBack.result].some(
      (budget) => budget !== null && budget.verdict !== 'closes'
    )
  );
}

/** Nothing while the open link closes. */
export function FindRelayButton({ onOpen }: { readonly onOpen?: () => void }) {
  const link = useOpenLink();
  const needsRelay = useNeedsRelay();
  const openPanel = usePanels((state) => state.openPanel);
  const startSearch = useSiteSearch((state) => state.startSearch);
  if (!link || !needsRelay) return null;

  return (
    <Button
      appearance="filled"
      icon="crosshair"
      label={t('findTitle.relay')}
      onPress={() => {
        startSearch(createRelayQuery(link, t('receiver')));
        openPanel({ type: 'siteSearch' });
        onOpen?.();
      }}
    />
  );
}

/** For the profile screen. Nothing unless the height advice is a mast that nobody would build. */
export function RelayAdvice() {
  const needsRelay = useNeedsRelay();
  const result = useLink((state) => state.result);
  if (!result || !needsRelay || !isMastImpractical(result)) return null;

  return (
    <Section>
      <View>
        <Callout
          icon="mountain"
          title={t('findRelayAdviceTitle')}
          text={t('findRelayAdviceText')}
        />
        <View style={styles.button}>
          <FindRelayButton onOpen={() => router.dismissTo('/')} />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
