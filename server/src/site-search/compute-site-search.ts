import type { SiteSearchRequest } from '@ridgelink/protocol';

import { joinJson } from '../coverage/join-json';
import { assertRadioComputable } from '../coverage/sweep';
import { searchByArea } from './search-by-area';
import { searchByTargets } from './search-by-targets';
import type { SearchContext } from './search-context';

/** Returns the `/site-search` response as JSON. */
export async function computeSiteSearch(
  request: SiteSearchRequest,
  context: SearchContext
): Promise<Buffer> {
  assertRadioComputable(request);
  const search = request.targets.length > 0 ? searchByTargets : searchByArea;
  const { candidates, map, warnings } = await search(request, context);

  const { job } = context;
  const { area, rxDbmByCell } = map;
  const { sensitivityDbm } = request.receiver;
  const [outline, raster] = await Promise.all([
    job.runTask('serializeOutline', { area, rxDbmByCell, sensitivityDbm }),
    job.runTask('serializeRaster', { area, rxDbmByCell }),
  ]);
  return joinJson({ candidates, warnings }, { outline, raster });
}
