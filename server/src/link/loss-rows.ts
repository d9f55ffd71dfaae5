import type { LinkBudget } from './link-budget';

/** 0 if the budget has no row of that name. */
export function getLossDb({ losses }: LinkBudget, rowName: string): number {
  return losses.find(({ name }) => name === rowName)?.db ?? 0;
}
