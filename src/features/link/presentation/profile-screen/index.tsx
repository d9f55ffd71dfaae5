import type { ReactNode } from 'react';

import { Page } from '@/core/components/page';
import { t } from '@/core/i18n/translate';

import { LinkFailure } from '../components/link-failure';
import { LinkWarnings } from '../components/link-warnings';
import { useLink } from '../link-store';
import { ClearanceAdvice } from './_clearance-advice';
import { EmptyProfile } from './_empty-profile';
import { HeightAdvice } from './_height-advice';
import { ProfileHeader } from './_profile-header';
import { ProfileInspector } from './_profile-inspector';
import { useProfileObstacle } from './_use-profile-obstacle';

interface ProfileScreenProps {
  /** Shown before the advice on clearance and heights. */
  readonly leadingAdvice: ReactNode;
}

export function ProfileScreen({ leadingAdvice }: ProfileScreenProps) {
  const result = useLink((state) => state.result);
  const { openObstacleAt, obstacleForm } = useProfileObstacle(result);
  return (
    <>
      <Page title={t('profileTitle')}>
        {result ? (
          <>
            <ProfileHeader result={result} />
            <LinkFailure />
            <ProfileInspector
              key={result.analysis.distanceM}
              result={result}
              onOpenObstacle={openObstacleAt}
            />
            <LinkWarnings result={result} />
            {leadingAdvice}
            <ClearanceAdvice result={result} />
            <HeightAdvice result={result} />
          </>
        ) : (
          <EmptyProfile />
        )}
      </Page>
      {obstacleForm}
    </>
  );
}
