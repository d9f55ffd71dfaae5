import { Callout } from '@/core/components/callout';
import { Section } from '@/core/components/section';
import { t, translateMessage } from '@/core/i18n/translate';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { BatchStatus } from '@/features/connection/presentation/batch-status';
import type { Route } from '@/features/project/domain/project';
import { findRouteProblem } from '@/features/project/domain/route';
import { AddSitesButton } from '@/features/sites/presentation/add-sites-button';

import { isViewCurrent, type RouteView } from '../../domain/route-view';
import { useRoutes } from '../route-store';

interface RouteStatusProps {
  readonly route: Route;
  readonly view: RouteView;
}

/** Why the route has no current result, and what to do about it. Nothing while it has one. */
export function RouteStatus({ route, view }: RouteStatusProps) {
  const system = useLengthSystem();
  const request = useRoutes((state) => state.request);
  const computeRoute = useRoutes((state) => state.computeRoute);
  const cancelRoute = useRoutes((state) => state.cancelRoute);
  if (isViewCurrent(view)) return null;

  switch (view.refusal) {
    case 'no-site':
      return (
        <>
          <Section>
            <Callout
              icon="tower"
              title={t('routeNoSiteTitle')}
              text={t('routeNoSiteText')}
            />
          </Section>
          <AddSitesButton />
        </>
      );
    case 'invalid-length': {
      const problem = findRouteProblem(route.segments, system);
      return problem && <Refusal text={translateMessage(problem)} />;
    }
    case 'too-many-links':
      return <Refusal text={t('routeTooManyLinks')} />;
    default:
      return (
        <BatchStatus
          request={request}
          pendingText={t(view.result ? 'routeStale' : 'routeMissing')}
          isStale={view.result !== null}
          onCompute={computeRoute}
          onCancel={cancelRoute}
        />
      );
  }
}

function Refusal({ text }: { readonly text: string }) {
  return (
    <Section>
      <Callout
        icon="warning"
        color="marginalText"
        background="marginalTint"
        title={t('routeRefusedTitle')}
        text={text}
      />
    </Section>
  );
}
