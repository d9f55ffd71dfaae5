import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';

import type { LabelledValue } from '../link-texts';

interface ValueRowProps extends LabelledValue {
  readonly isTotal?: boolean;
}

export function ValueRow({ label, value, isTotal = false }: ValueRowProps) {
  return (
    <Row label={label} labelVariant={isTotal ? 'bodyStrong' : 'body'}>
      <AppText selectable variant={isTotal ? 'bodyStrong' : 'value'}>
        {value}
      </AppText>
    </Row>
  );
}
