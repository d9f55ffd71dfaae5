import { screen } from '@testing-library/react-native';

import { launchApp, tapMap } from './app-harness';
import { MESA, VALLEY } from './project-fixtures';
import { pressButton } from './user-actions';

export const MAST_FIELD = 'Mast and area: Mast height';

/** Against the default −110 dBm, from anywhere: Valley has +25 dB, and every other place +12.5 dB. */
function computeRxDbm({ rxLat }) {
  return rxLat === VALLEY.lat ? -85 : -97.5;
}

export async function openSiteSearch(options) {
  const app = await launchApp(options);
  app.server.setBehavior({ computeRxDbm });
  await pressButton('Project');
  await pressButton('Find a site');
  return app;
}

export async function markTwoPlaces(options) {
  const app = await openSiteSearch(options);
  await tapMap(VALLEY);
  await tapMap(MESA);
  return app;
}

export async function searchTwoPlaces(options) {
  const app = await markTwoPlaces(options);
  await pressButton('Search');
  return app;
}

export const getLastRequest = ({ server }) =>
  server.listBodies('/site-search').at(-1);
export const getCandidates = () => screen.getAllByTestId('candidate');
