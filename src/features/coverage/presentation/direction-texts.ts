import { t } from '@/core/i18n/translate';

import type { Direction } from '../domain/direction';

export function appendDirection(
  text: string,
  direction: Direction | null
): string {
  return direction
    ? t('textWithDirection', {
        text,
        direction: t(`legendDirection.${direction}`),
      })
    : text;
}
