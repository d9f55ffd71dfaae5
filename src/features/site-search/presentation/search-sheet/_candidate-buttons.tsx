import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { useProject } from '@/features/project/presentation/project-store';

import type { Candidate, SearchResult } from '../../domain/search-result';
import { useSiteSearch } from '../site-search-store';
import {
  findCandidateSite,
  useCandidateCommands,
} from '../use-candidate-commands';

interface CandidateButtonsProps {
  readonly result: SearchResult;
  readonly candidate: Candidate;
}

export function CandidateButtons({ result, candidate }: CandidateButtonsProps) {
  const hasIcons = useWindowDimensions().width >= sizes.narrowWindowWidth;
  const { addAsSite, makeTransmitter } = useCandidateCommands(result);
  // A relay or a further node joins the sites; it seldom replaces the transmitter.
  const isAddingFirst = useSiteSearch(({ query }) => query.purpose !== 'site');
  const isAdded = useProject(
    ({ project }) => findCandidateSite(project, result, candidate) !== undefined
  );
  const addIcon = isAdded ? 'check' : 'add';

  return (
    <ButtonGroup style={styles.buttons}>
      <Button
        appearance={isAddingFirst ? 'neutral' : 'filled'}
        icon={hasIcons ? 'tower' : undefined}
        label={t('makeTransmitter')}
        onPress={() => makeTransmitter(candidate)}
      />
      <Button
        appearance={isAddingFirst ? 'filled' : 'neutral'}
        icon={hasIcons ? addIcon : undefined}
        label={t(isAdded ? 'findSiteAdded' : 'addSite')}
        isDisabled={isAdded}
        onPress={() => addAsSite(candidate)}
      />
    </ButtonGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
