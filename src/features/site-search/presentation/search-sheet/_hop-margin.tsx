import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { VERDICT_STYLES } from '@/features/link/presentation/verdict-style';

import { classifyHop, type Hop } from '../../domain/search-result';
import { formatHopMargin } from '../search-texts';

/** A margin in its verdict's colour. */
export function HopMargin({ hop }: { readonly hop: Hop }) {
  return (
    <AppText
      variant="detailStrong"
      color={VERDICT_STYLES[classifyHop(hop)].text}
      style={styles.figure}
    >
      {formatHopMargin(hop)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
