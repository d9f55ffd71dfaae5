import type { LossRow } from '@ridgelink/protocol';

import type { LossRecorder } from '../propagation/model';

/** Sums the losses of a path without allocating. */
export class LossTotal implements LossRecorder {
  totalDb = 0;
  readonly warnings = new Set<string>();

  addLoss(_name: string, db: number): void {
    this.totalDb += roundLossDb(db);
  }

  addWarning(text: string): void {
    this.warnings.add(text);
  }
}

/** Also keeps each loss as a row. */
export class ItemizedLossTotal extends LossTotal {
  readonly rows: LossRow[] = [];

  override addLoss(name: string, db: number): void {
    super.addLoss(name, db);
    this.rows.push({ name, db: roundLossDb(db) });
  }
}

/** To 0.01 dB, and never −0. Losses are rounded before they are summed, so that the rows add up as sent. */
function roundLossDb(db: number): number {
  return Math.round(db * 100) / 100 + 0;
}
