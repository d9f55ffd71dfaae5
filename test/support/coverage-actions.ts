import { launchApp } from './app-harness';
import { pressButton } from './user-actions';

export const listBands = (map) =>
  map.getFeatures('heat').map(({ properties }) => properties.band);
export async function launchWithCoverage({ behavior = {}, ...options } = {}) {
  const app = await launchApp(options);
  app.server.setBehavior(behavior);
  await pressButton('Compute coverage');
  return app;
}
