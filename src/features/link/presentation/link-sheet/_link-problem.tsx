import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/core/components/inline-message';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { describeFrequency } from '@/core/units/frequency';
import { formatQuantity } from '@/core/units/quantity';
import { getPropagation } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { findLinkProblem, type ResolvedEnd } from '../../domain/link-selection';
import { useOpenLink } from '../use-open-link';
import { LinkEnds } from './_link-ends';

/** Why the two sites cannot link at all, with both ends to edit. */
export function LinkProblem() {
  const project = useProject((state) => state.project);
  const link = useOpenLink();
  const problem = link && findLinkProblem(project, link);
  if (!problem) return null;

  const formatFrequency = ({ site }: ResolvedEnd) =>
    formatQuantity(describeFrequency(getPropagation(project, site).freqMHz));
  return (
    <View style={styles.problem}>
      <InlineMessage
        tone="warning"
        text={t(`linkProblem.${problem}`, {
          frequency: formatFrequency(link.transmitter),
          otherFrequency: formatFrequency(link.receiver),
        })}
      />
      <LinkEnds />
    </View>
  );
}

const styles = StyleSheet.create({ problem: { gap: spacing.md } });
