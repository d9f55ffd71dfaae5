import { roundToDecimals } from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';
import { floorToTenth } from '@/core/units/format-number';

import type { LinkResult } from './link-result';

/** A server's own rounding may leave this much unexplained without a row for it. */
const MAX_HIDDEN_RESIDUAL_DB = 0.05;

/** A smaller row could change its sign when it takes the rounding error. */
const MIN_ADJUSTED_ROW_DB = 1;

export interface BudgetRow {
  /** A string is the server's name for a loss. */
  readonly label: Message | string;
  /** Positive for a gain. A multiple of 0.1. */
  readonly db: number;
  readonly kind: 'power' | 'equipment' | 'path';
}

/** The levels as displayed: multiples of 0.1 that add up, and never read higher than they are. */
export function roundLevels({ marginDb, plan }: LinkResult) {
  const sensitivityDbm = floorToTenth(plan.receiver.sensitivityDbm);
  const roundedMarginDb = floorToTenth(marginDb);
  return {
    sensitivityDbm,
    marginDb: roundedMarginDb,
    rxDbm: roundToDecimals(sensitivityDbm + roundedMarginDb, 1),
  };
}

/** The rows from transmit power to received power. Their sum is exactly the displayed `rxDbm`. */
export function listBudgetRows(result: LinkResult): BudgetRow[] {
  const { plan, losses, rxDbm } = result;
  const { transmitter, receiver } = plan;
  const cableRows: BudgetRow[] = [
    {
      label: { key: 'budgetTxCable' },
      db: -transmitter.cableLossDb,
      kind: 'equipment',
    },
    {
      label: { key: 'budgetRxCable' },
      db: -receiver.cableLossDb,
      kind: 'equipment',
    },
  ];
  const rows: BudgetRow[] = [
    {
      label: { key: 'budgetPower' },
      db: transmitter.powerDbm,
      kind: 'power',
    },
    ...cableRows.filter((row) => row.db !== 0),
    {
      label: { key: 'budgetGains' },
      db: transmitter.gainDbi + receiver.gainDbi,
      kind: 'equipment',
    },
    ...losses.map((loss): BudgetRow => ({
      label: loss.name,
      db: -loss.db,
      kind: 'path',
    })),
  ];

  const residualDb = rxDbm - sumRows(rows);
  if (Math.abs(residualDb) > MAX_HIDDEN_RESIDUAL_DB || losses.length === 0) {
    rows.push({ label: { key: 'budgetOther' }, db: residualDb, kind: 'path' });
  }
  return roundRows(rows, roundLevels(result).rxDbm);
}

function sumRows(rows: readonly BudgetRow[]): number {
  return rows.reduce((sum, row) => sum + row.db, 0);
}

/**
 * Rounds each row to 0.1 dB, and puts the rounding error in one path row. That is a later one where
 * possible, because users check their own values and the free-space loss by hand.
 */
function roundRows(rows: readonly BudgetRow[], totalDb: number): BudgetRow[] {
  const roundedRows = rows.map((row) => ({
    ...row,
    db: roundToDecimals(row.db, 1),
  }));
  const [firstRow, ...laterRows] = roundedRows.filter(
    (row) => row.kind === 'path'
  );
  const adjustedRow =
    laterRows.find((row) => Math.abs(row.db) >= MIN_ADJUSTED_ROW_DB) ??
    firstRow!;
  adjustedRow.db = roundToDecimals(
    adjustedRow.db + totalDb - sumRows(roundedRows),
    1
  );
  return roundedRows;
}
