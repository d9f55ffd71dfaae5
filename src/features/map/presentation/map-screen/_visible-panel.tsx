import { CellReadingSheet } from '@/features/cell-reading/presentation/cell-reading-sheet';
import { ImportSheet } from '@/features/import/presentation/import-sheet';
import { MapOptionsSheet } from '@/features/map-options/presentation/map-options-sheet';
import { ObstacleCallout } from '@/features/obstacles/presentation/obstacle-callout';
import { ObstacleForm } from '@/features/obstacles/presentation/obstacle-form';
import { PlaceObstacleSheet } from '@/features/obstacles/presentation/place-obstacle-sheet';
import {
  usePanels,
  useVisiblePanel,
} from '@/features/panels/presentation/panel-store';
import { ParametersSheet } from '@/features/parameters/presentation/parameters-sheet';
import { ProjectFileSection } from '@/features/project-file/presentation/project-file-section';
import { DrawRouteSheet } from '@/features/routes/presentation/draw-route-sheet';
import { RouteSheet } from '@/features/routes/presentation/route-sheet';
import { LinkReportSheet } from '@/features/sharing/presentation/link-report-sheet';
import { ProjectShareSheet } from '@/features/sharing/presentation/project-share-sheet';
import { HighPointSheet } from '@/features/site-search/presentation/high-point/high-point-sheet';
import { PlacePickerSheet } from '@/features/site-search/presentation/place-picker-sheet';
import { SearchOptionsSheet } from '@/features/site-search/presentation/search-options-sheet';
import { SiteSearchSheet } from '@/features/site-search/presentation/search-sheet';
import { AddSitesSheet } from '@/features/sites/presentation/add-sites-sheet';
import { SiteCallout } from '@/features/sites/presentation/site-callout';

import { ProjectMenu } from '../project-menu';
import { ProjectSheet } from '../project-sheet';
import { LinkPanel } from './_link-panel';

/** The sheet of the topmost panel. */
export function VisiblePanel() {
  const panel = useVisiblePanel();
  const closePanel = usePanels((state) => state.closePanel);
  if (!panel) return null;

  const onClose = () => closePanel(panel.type);
  switch (panel.type) {
    case 'search':
      // The search field's controls render its results.
      return null;
    case 'mapOptions':
      return <MapOptionsSheet onClose={onClose} />;
    case 'project':
      return <ProjectSheet onClose={onClose} />;
    case 'projectMenu':
      return <ProjectMenu onClose={onClose} />;
    case 'share':
      return (
        <ProjectShareSheet onClose={onClose}>
          <ProjectFileSection />
        </ProjectShareSheet>
      );
    case 'linkReport':
      return <LinkReportSheet onClose={onClose} />;
    case 'site':
      return <SiteCallout onClose={onClose} />;
    case 'addSites':
      return <AddSitesSheet onClose={onClose} />;
    case 'import':
      return <ImportSheet onClose={onClose} />;
    case 'cellReading':
      return <CellReadingSheet position={panel.position} onClose={onClose} />;
    case 'route':
      return <RouteSheet routeId={panel.routeId} onClose={onClose} />;
    case 'drawRoute':
      return <DrawRouteSheet onClose={onClose} />;
    case 'obstacle':
      return (
        <ObstacleCallout obstacleId={panel.obstacleId} onClose={onClose} />
      );
    case 'placeObstacle':
      return <PlaceObstacleSheet isNew={!panel.obstacleId} onClose={onClose} />;
    case 'obstacleForm':
      return <ObstacleForm subject={panel.subject} onClose={onClose} />;
    case 'siteSearch':
      return <SiteSearchSheet onClose={onClose} />;
    case 'siteSearchOptions':
      return <SearchOptionsSheet onClose={onClose} />;
    case 'siteSearchPlaces':
      return <PlacePickerSheet onClose={onClose} />;
    case 'highPoint':
      return <HighPointSheet onClose={onClose} />;
    case 'link':
      return <LinkPanel onClose={onClose} />;
    case 'parameters':
      return <ParametersSheet end={panel.end} onClose={onClose} />;
  }
}
