import type { ReactNode } from 'react';

import { ButtonGroup } from '@/core/components/button-group';
import { Callout } from '@/core/components/callout';
import { Section } from '@/core/components/section';
import { SheetList } from '@/core/components/sheet-list';
import { t } from '@/core/i18n/translate';
import { useProject } from '@/features/project/presentation/project-store';

import { DrawRouteButton } from '../draw-route-sheet';
import { RouteRow } from './_route-row';

interface RoutesTabProps {
  /** Further buttons beside Draw a route. */
  readonly actions?: ReactNode;
}

export function RoutesTab({ actions }: RoutesTabProps) {
  const routes = useProject((state) => state.project.routes);
  return (
    <SheetList
      items={routes}
      getKey={(route) => route.id}
      renderRow={(route) => <RouteRow route={route} />}
      header={
        <>
          {routes.length === 0 && (
            <Section>
              <Callout
                icon="route"
                title={t('routesEmptyTitle')}
                text={t('routesEmptyText')}
              />
            </Section>
          )}
          <ButtonGroup>
            <DrawRouteButton />
            {actions}
          </ButtonGroup>
        </>
      }
    />
  );
}
