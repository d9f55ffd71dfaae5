import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { SheetList } from '@/core/components/sheet-list';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import {
  compactFontScale,
  linkMatrix,
  sizes,
  spacing,
} from '@/core/theme/tokens';

import { findBudget } from '../../domain/pair-budgets';
import { listNeighbors } from '../../domain/topology';
import { type Network, useNetwork } from '../network-store';
import { joinNames } from '../network-texts';
import { MarginCell } from './_margin-cell';

/** A site, or one of the other sites under the expanded one. */
interface ListItem {
  readonly index: number;
  readonly peerIndex: number | null;
}

interface LinkListProps {
  readonly network: Network;
  readonly names: readonly string[];
  readonly header: ReactNode;
  readonly footer: ReactNode;
}

/** The other sites' indices, by the margin of the weaker direction, strongest first. */
function rankPeers({ nodes, budgets }: Network, index: number): number[] {
  const node = nodes[index]!;
  const marginsDb = nodes.map((peer) => {
    const knownMarginsDb = [
      findBudget(budgets, node, peer),
      findBudget(budgets, peer, node),
    ].flatMap((budget) => budget?.marginDb ?? []);
    return knownMarginsDb.length > 0
      ? Math.min(...knownMarginsDb)
      : Number.MIN_SAFE_INTEGER;
  });
  return [...nodes.keys()]
    .filter((peerIndex) => peerIndex !== index)
    .sort((first, second) => marginsDb[second]! - marginsDb[first]!);
}

function describePeers(
  peerNames: readonly string[],
  allNames: readonly string[]
): string {
  return peerNames.length === 0
    ? t('siteLinksNone')
    : t('siteLinks', { names: joinNames(peerNames, allNames) });
}

/** Replaces a matrix that does not fit. One site at a time shows its links. */
export function LinkList({ network, names, header, footer }: LinkListProps) {
  const { nodes, summary, topology } = network;
  const expandedSiteId = useNetwork((state) => state.expandedSiteId);
  const setExpandedSiteId = useNetwork((state) => state.setExpandedSiteId);
  const neighbors = useMemo(
    () => listNeighbors(nodes.length, summary.workingLinks),
    [nodes, summary]
  );
  const items = nodes.flatMap(({ siteId }, index): ListItem[] =>
    [null, ...(siteId === expandedSiteId ? rankPeers(network, index) : [])].map(
      (peerIndex) => ({ index, peerIndex })
    )
  );

  function renderRow({ index, peerIndex }: ListItem) {
    if (peerIndex !== null)
      return (
        <PeerRow
          network={network}
          names={names}
          index={index}
          peerIndex={peerIndex}
        />
      );
    const { siteId } = nodes[index]!;
    const isExpanded = siteId === expandedSiteId;
    const peerNames = neighbors[index]!.map((peer) => names[peer]!);
    return (
      <SiteHeader
        name={names[index]!}
        detail={topology && describePeers(peerNames, names)}
        isIsolated={peerNames.length === 0}
        isExpanded={isExpanded}
        onPress={() => setExpandedSiteId(isExpanded ? null : siteId)}
      />
    );
  }

  return (
    <SheetList
      items={items}
      getKey={({ index, peerIndex }) => `${index} ${peerIndex}`}
      renderRow={renderRow}
      header={header}
      footer={footer}
    />
  );
}

interface SiteHeaderProps {
  readonly name: string;
  readonly detail: string | null;
  readonly isIsolated: boolean;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

function SiteHeader({
  name,
  detail,
  isIsolated,
  isExpanded,
  onPress,
}: SiteHeaderProps) {
  return (
    <>
      <Touchable
        aria-label={t('siteLinksLabel', { name })}
        aria-expanded={isExpanded}
        accessibilityHint={detail ?? undefined}
        onPress={onPress}
        style={styles.site}
      >
        <View style={styles.name}>
          <AppText variant="bodyMedium">{name}</AppText>
          {detail && (
            <AppText
              variant="label"
              color={isIsolated ? 'marginalText' : 'textSecondary'}
            >
              {detail}
            </AppText>
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <View aria-hidden style={styles.peer}>
          <AppText variant="caption" color="textSecondary" style={styles.name}>
            {t('linkMatrixTitle')}
          </AppText>
          <View style={styles.cells}>
            {[t('linkListTo'), t('linkListFrom')].map((label) => (
              <AppText
                key={label}
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={compactFontScale}
                style={styles.column}
              >
                {label}
              </AppText>
            ))}
          </View>
        </View>
      )}
    </>
  );
}

interface PeerRowProps extends Pick<LinkListProps, 'network' | 'names'> {
  readonly index: number;
  readonly peerIndex: number;
}

function PeerRow({ index, peerIndex, ...cellProps }: PeerRowProps) {
  return (
    <View style={styles.peer}>
      <AppText aria-hidden variant="detail" style={styles.name}>
        {cellProps.names[peerIndex]}
      </AppText>
      <View style={styles.cells}>
        <MarginCell
          {...cellProps}
          transmitterIndex={index}
          receiverIndex={peerIndex}
        />
        <MarginCell
          {...cellProps}
          transmitterIndex={peerIndex}
          receiverIndex={index}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  site: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  peer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  name: { flex: 1 },
  cells: { width: 2 * linkMatrix.listCellWidth, flexDirection: 'row' },
  column: { flex: 1, textAlign: 'center' },
});
