import type { Verdict } from '@ridgelink/protocol';

import type { IconName } from '@/core/components/icon';
import type { ColorName } from '@/core/theme/palettes';

interface VerdictStyle {
  readonly icon: IconName;
  readonly fill: ColorName;
  readonly onFill: ColorName;
  readonly text: ColorName;
}

export const VERDICT_STYLES: Record<Verdict, VerdictStyle> = {
  closes: {
    icon: 'checkCircle',
    fill: 'closes',
    onFill: 'onCloses',
    text: 'closesText',
  },
  marginal: {
    icon: 'warning',
    fill: 'marginal',
    onFill: 'onMarginal',
    text: 'marginalText',
  },
  fails: {
    icon: 'failCircle',
    fill: 'fails',
    onFill: 'onFails',
    text: 'failsText',
  },
};
