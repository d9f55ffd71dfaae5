/** A formatted figure and its unit symbol, kept apart so that each can have its own style. */
export interface Quantity {
  readonly figure: string;
  readonly unit: string;
}

/** Joins figure and unit with a no-break space. */
export function formatQuantity({ figure, unit }: Quantity): string {
  return `${figure}\u00A0${unit}`;
}
