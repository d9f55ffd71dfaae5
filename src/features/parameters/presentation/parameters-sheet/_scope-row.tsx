import { Row } from '@/core/components/row';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { useProject } from '@/features/project/presentation/project-store';

import { useForm } from '../form/form-context';

const SCOPES = ['project', 'site'] as const;

interface ScopeRowProps {
  readonly label: string;
  readonly isOwn: boolean;
  readonly onOverride: () => void;
  /** Returns to the project's values. */
  readonly onShare: () => void;
}

export function useHasOtherSites(): boolean {
  return useProject(
    ({ project }) =>
      project.sites.length > (project.activeSiteId === null ? 0 : 1)
  );
}

/** Chooses whether values belong to the project, or override it for one site. */
export function ScopeRow({ label, isOwn, onOverride, onShare }: ScopeRowProps) {
  const { resetTypedTexts } = useForm();

  function selectScope(scope: (typeof SCOPES)[number]) {
    if (scope === 'site') return onOverride();
    if (!isOwn) return;
    onShare();
    resetTypedTexts();
  }

  return (
    <Row label={label}>
      <SegmentedControl
        label={label}
        options={SCOPES}
        value={isOwn ? 'site' : 'project'}
        getOptionLabel={(scope) => t(`scope.${scope}`)}
        onChange={selectScope}
      />
    </Row>
  );
}
