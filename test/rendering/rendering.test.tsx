import '@rnmapbox/maps/setup-jest';

import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Sheet } from '@/core/components/sheet';
import { MapboxMapView } from '@/device/map/mapbox-map-view';
import * as heatShapes from '@/features/coverage/domain/heat-shapes';
import { ChartCursor } from '@/features/link/presentation/profile-screen/_chart-cursor';
import { CursorReadout } from '@/features/link/presentation/profile-screen/_cursor-readout';

import {
  finishLoadingStyle,
  getNativeMap,
  layOutMap,
} from '../device/support/mapbox-harness';
import { launchApp, runUntilIdle, tapMap } from '../support/app-harness';
import { VALLEY } from '../support/project-fixtures';
import {
  applyParameters,
  openProfile,
  openSearch,
  pressButton,
  pressRadioOption,
  typeText,
} from '../support/user-actions';

describe('the heat shapes on the Mapbox map', () => {
  const { tracePatches } = heatShapes;
  let workCounts;

  async function tapNativeMap({ lat, lon }) {
    const payload = { geometry: { type: 'Point', coordinates: [lon, lat] } };
    await runUntilIdle(() =>
      getNativeMap().props.onPress({ nativeEvent: { payload } })
    );
  }

  beforeEach(async () => {
    workCounts = { builds: 0, serializations: 0 };
    jest.spyOn(heatShapes, 'tracePatches').mockImplementation((...args) => {
      if (args[0].length === 0) return tracePatches(...args);
      workCounts.builds++;
      const shapes = tracePatches(...args);
      function toJSON() {
        workCounts.serializations++;
        return shapes;
      }
      return { ...shapes, toJSON };
    });

    await launchApp({ services: { MapView: MapboxMapView } });
    layOutMap();
    await finishLoadingStyle();
    await pressButton('Compute coverage');
  });

  it.each([
    ['a sweep', async () => {}],
    [
      'a colour change',
      async () => {
        await pressButton('Settings');
        await pressButton('Strong signal');
        await pressRadioOption('Yellow');
        await pressButton('Back');
      },
    ],
    [
      'a link tap',
      async () => {
        await tapNativeMap(VALLEY);
        expect(screen.getByText('LINK CLOSES')).toBeOnTheScreen();
      },
    ],
    [
      'a sheet drag',
      async () => {
        await tapNativeMap(VALLEY);
        const { ref } = screen.UNSAFE_getByType(Sheet).props;
        await runUntilIdle(() => ref.current.snapToIndex(1));
        await runUntilIdle(() => ref.current.close());
      },
    ],
    [
      'typing in the Parameters sheet',
      async () => {
        await pressButton('Parameters');
        await typeText('Transmitter: Frequency', '900');
      },
    ],
    ['typing in search', () => openSearch('Pueblo')],
    [
      'becoming stale',
      () => applyParameters({ 'Transmitter: Frequency': '900' }),
    ],
  ])(
    'are built and serialised only once after %s',
    async (_, runInteraction) => {
      await runInteraction();

      expect(workCounts).toEqual({ builds: 1, serializations: 1 });
    }
  );

  it('are built and serialised again for the other heat mode', async () => {
    await pressButton('Heat-map mode: Margin');

    expect(workCounts).toEqual({ builds: 2, serializations: 2 });
  });
});

describe('a drag of the profile’s cursor', () => {
  const listViews = (root) =>
    root.findAll(({ type }) => typeof type === 'string');

  it('renders only the cursor and the readout again', async () => {
    await launchApp();
    await tapMap(VALLEY);
    await openProfile();
    const previousProps = new Map(
      listViews(screen.UNSAFE_root).map((view) => [view, view.props])
    );

    // fireGestureHandler would also release the cursor, which moves its dot on the map.
    await runUntilIdle(() =>
      getByGestureTestId('profile-drag').handlers.onChange({ x: 100 })
    );

    // A view gets a new props object each time its owner renders.
    const renderedViews = listViews(screen.UNSAFE_root).filter(
      (view) => view.props !== previousProps.get(view)
    );
    const expectedViews = [ChartCursor, CursorReadout].flatMap((type) =>
      listViews(screen.UNSAFE_getByType(type))
    );
    expect(renderedViews.length).toBeGreaterThan(0);
    expect(
      renderedViews
        .filter((view) => !expectedViews.includes(view))
        .map((view) => view.type)
    ).toEqual([]);
  });
});
