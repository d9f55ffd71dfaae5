import { LOSS_NAMES, type LossRow } from '@ridgelink/protocol';

import { listBudgetRows } from './budget-rows';
import type { LinkResult } from './link-result';

/** A smaller loss is not worth naming as a cause. */
const MIN_CAUSE_DB = 3;

export type LossCause =
  | { readonly type: 'clutter'; readonly db: number; readonly heightM: number }
  | { readonly type: 'row'; readonly row: LossRow }
  | { readonly type: 'distance' };

/** What costs a link its margin although the ground is clear. Null when nothing does. */
export function findLossCause(result: LinkResult): LossCause | null {
  const { verdict, analysis } = result;
  // The budget's rows, so that both screens give the same rounded figure.
  const losses = listBudgetRows(result).flatMap(({ label, db }) =>
    typeof label === 'string' ? { name: label, db: -db } : []
  );
  const clutterRow = losses.find(({ name }) => name === LOSS_NAMES.clutter);
  if (clutterRow && clutterRow.db >= MIN_CAUSE_DB) {
    const heightM = Math.max(
      ...analysis.profile.map(({ clutterM }) => clutterM ?? 0)
    );
    return { type: 'clutter', db: clutterRow.db, heightM };
  }
  if (verdict === 'closes') return null;

  // The first row is the free-space loss.
  const [row] = losses.slice(1).sort((first, second) => second.db - first.db);
  return row && row.db >= MIN_CAUSE_DB
    ? { type: 'row', row }
    : { type: 'distance' };
}
