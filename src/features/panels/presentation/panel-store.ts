import type { GeoPoint } from '@ridgelink/protocol';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/core/stores/create-store-context';

/** What can be open over the map. The map screen renders each type. */
export type Panel =
  | { readonly type: 'search' }
  | { readonly type: 'mapOptions' }
  | { readonly type: 'project' }
  | { readonly type: 'projectMenu' }
  | { readonly type: 'share' }
  | { readonly type: 'linkReport' }
  | { readonly type: 'site'; readonly siteId: string }
  | { readonly type: 'addSites' }
  | { readonly type: 'siteSearch' }
  | { readonly type: 'siteSearchOptions' }
  | { readonly type: 'siteSearchPlaces' }
  /** A `siteId` of null moves the receiver. */
  | { readonly type: 'highPoint'; readonly siteId: string | null }
  | { readonly type: 'route'; readonly routeId: string }
  | { readonly type: 'drawRoute' }
  | { readonly type: 'import' }
  /** The heat map's value at a tap, while no server is available. */
  | { readonly type: 'cellReading'; readonly position: GeoPoint }
  | { readonly type: 'obstacle'; readonly obstacleId: string }
  /** The next tap moves the obstacle, or without an ID adds one. */
  | { readonly type: 'placeObstacle'; readonly obstacleId?: string }
  | {
      readonly type: 'obstacleForm';
      readonly subject:
        { readonly obstacleId: string } | { readonly position: GeoPoint };
    }
  /** The link sheet, over a sheet that returns when the link closes. */
  | { readonly type: 'link' }
  | {
      readonly type: 'parameters';
      /** Edits only this site, or only the mobile station that it uses. The default is the transmitter with its receiver. */
      readonly end?: { readonly siteId: string; readonly isMobile: boolean };
    };

export const PROJECT_TABS = ['sites', 'links', 'routes'] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

export type CameraSubject =
  /** With a `name`, the map flags the position. */
  | {
      readonly type: 'place';
      readonly position: GeoPoint;
      readonly name?: string;
    }
  /** The position, at the current zoom. */
  | { readonly type: 'point'; readonly position: GeoPoint }
  /** The open project's visible sites, or the sweep range around its only one. */
  | { readonly type: 'project' }
  /** All of the positions. */
  | { readonly type: 'positions'; readonly positions: readonly GeoPoint[] }
  /** Pins at the positions, as large as they fit with their names. */
  | { readonly type: 'pins'; readonly positions: readonly GeoPoint[] }
  /** The sweep range around the transmitter. */
  | { readonly type: 'range' }
  /** Both ends of the link. */
  | { readonly type: 'link' }
  /** The link at about the current zoom, or its receiver when both ends do not fit. */
  | { readonly type: 'tappedLink' };

interface PanelState {
  /** Only the last is shown. Closing it returns to the one before. */
  readonly panels: readonly Panel[];
  /** The height of the open `PanelSheet` before it is pulled up, or null without one. */
  readonly sheetHeight: number | null;
  /** The tab that the project sheet shows, or last showed. */
  readonly projectTab: ProjectTab;
  /** The camera moves whenever this is a new object. */
  readonly cameraSubject: CameraSubject | null;
  /** Replaces an open panel of the same type. */
  readonly openPanel: (panel: Panel) => void;
  readonly closePanel: (type: Panel['type']) => void;
  readonly closeAllPanels: () => void;
  readonly setSheetHeight: (height: number | null) => void;
  readonly setProjectTab: (tab: ProjectTab) => void;
  readonly showSubject: (subject: CameraSubject) => void;
}

/** Lets any feature open a panel or move the camera without importing the map screen. */
export function createPanelStore(): StoreApi<PanelState> {
  return createStore<PanelState>()((set, get) => {
    const listOtherPanels = (type: Panel['type']) =>
      get().panels.filter((panel) => panel.type !== type);
    return {
      panels: [],
      sheetHeight: null,
      projectTab: 'sites',
      cameraSubject: null,
      openPanel: (panel) =>
        set({ panels: [...listOtherPanels(panel.type), panel] }),
      closePanel: (type) => set({ panels: listOtherPanels(type) }),
      closeAllPanels: () => set({ panels: [] }),
      setSheetHeight: (sheetHeight) => set({ sheetHeight }),
      setProjectTab: (projectTab) => set({ projectTab }),
      showSubject: (cameraSubject) => set({ cameraSubject }),
    };
  });
}

export const {
  Provider: PanelProvider,
  useApi: usePanelApi,
  useSelector: usePanels,
} = createStoreContext<PanelState>('panel');

export function useVisiblePanel(): Panel | undefined {
  return usePanels((state) => state.panels.at(-1));
}
