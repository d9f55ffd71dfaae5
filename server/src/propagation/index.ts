import type { ModelId } from '@ridgelink/protocol';

import { UncomputableError } from '../uncomputable-error';
import { createItmModel } from './itm/itm-model';
import type { PropagationModel } from './model';

const rejectModel: PropagationModel = () => {
  throw new UncomputableError('This server computes only Longley-Rice.');
};

export const PROPAGATION_MODELS: Record<ModelId, PropagationModel> = {
  basic: rejectModel,
  deygout: rejectModel,
  itm: createItmModel,
  p1812: rejectModel,
  hata: rejectModel,
  cost231: rejectModel,
  p530: rejectModel,
};
