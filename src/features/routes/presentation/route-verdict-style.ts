import { VERDICT_STYLES } from '@/features/link/presentation/verdict-style';

export const ROUTE_VERDICT_STYLES = {
  ...VERDICT_STYLES,
  unknown: { fill: 'textSecondary', onFill: 'card', text: 'textSecondary' },
} as const;
