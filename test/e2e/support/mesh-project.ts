import type { Page } from '@playwright/test';

import {
  createNamedSite,
  createStoredTexts,
} from '../../support/project-fixtures';
import { openPreview } from './preview-page';

const NODE_RADIO = { heightM: 9.144, powerDbm: 27 };

export const MESH_POSITIONS = {
  Mestas: { lat: 37.5831, lon: -105.1478 },
  Walsenburg: { lat: 37.6242, lon: -104.7803 },
  'La Veta': { lat: 37.505, lon: -105.0078 },
  'Cuchara water tower, upper east mast': { lat: 37.379, lon: -105.1 },
  Gardner: { lat: 37.783, lon: -105.165 },
  Aguilar: { lat: 37.403, lon: -104.653 },
};

/** Restarts the preview with six sites on the sample terrain, and a mobile station that talks back. Mestas transmits. */
export async function openMeshProject(page: Page) {
  const { Mestas, ...otherPositions } = MESH_POSITIONS;
  const texts = createStoredTexts({
    transmitterName: 'Mestas',
    transmitterPosition: Mestas,
    transmitter: NODE_RADIO,
    receiver: { powerDbm: 20 },
    sites: Object.entries(otherPositions).map(([name, position]) =>
      createNamedSite(name, position, { station: NODE_RADIO })
    ),
  });
  await page.evaluate(
    (text) => localStorage.setItem('projects', text),
    texts.projects
  );
  await openPreview(page);
}
