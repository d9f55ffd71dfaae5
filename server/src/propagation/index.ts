import type { ModelId } from '@ridgelink/protocol';

import { createCost231Model, createHataModel } from './hata-models';
import { createItmModel } from './itm/itm-model';
import { createBasicModel, createDeygoutModel } from './knife-edge-models';
import type { PropagationModel } from './model';
import { createP530Model } from './p530/p530-model';
import { createP1812Model } from './p1812/p1812-model';

export const PROPAGATION_MODELS: Record<ModelId, PropagationModel> = {
  basic: createBasicModel,
  deygout: createDeygoutModel,
  itm: createItmModel,
  p1812: createP1812Model,
  hata: createHataModel,
  cost231: createCost231Model,
  p530: createP530Model,
};
