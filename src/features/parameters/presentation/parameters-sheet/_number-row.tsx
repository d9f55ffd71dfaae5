import { type ReactNode, use, useRef } from 'react';
import { View } from 'react-native';

import { RowMessage } from '@/core/components/inline-message';
import { Row } from '@/core/components/row';
import { t, translateMessage } from '@/core/i18n/translate';

import {
  commitFieldText,
  evaluateDraft,
  getFieldText,
  setFieldText,
} from '../../domain/draft';
import type { NumberFieldName } from '../../domain/number-fields';
import type { FormProps } from './_form-props';
import { FocusedRowContext } from './_form-scroll-view';
import { NumberInput } from './_number-input';

interface NumberRowProps extends FormProps {
  readonly name: NumberFieldName;
  /** The section's title, which tells screen readers which end the field belongs to. */
  readonly section: string;
  readonly warning?: string;
  /** A control after the input. */
  readonly children?: ReactNode;
}

export function NumberRow({
  draft,
  updateDraft,
  name,
  section,
  warning,
  children,
}: NumberRowProps) {
  const rowRef = useRef<View>(null);
  const handleRowFocus = use(FocusedRowContext);
  const field = draft.fields[name];
  const label = t(`field.${name}`);
  const error = evaluateDraft(draft).errors[name];

  return (
    <View ref={rowRef} collapsable={false}>
      <Row label={label}>
        <NumberInput
          label={t('fieldLabel', { section, field: label })}
          text={getFieldText(draft, name)}
          placeholder={
            Number.isNaN(draft.numbers[name]) ? t('fieldNotSet') : ''
          }
          // The power row shows its unit in the adjacent segmented control.
          unit={name === 'power' ? null : field.unit}
          isSigned={field.range.min < 0}
          isInvalid={error !== undefined}
          onChangeText={(text) =>
            updateDraft((current) => setFieldText(current, name, text))
          }
          onFocus={() => handleRowFocus(rowRef.current)}
          onBlur={() =>
            updateDraft((current) => commitFieldText(current, name))
          }
        />
        {children}
      </Row>
      {error && <RowMessage tone="error" text={translateMessage(error)} />}
      {warning && <RowMessage tone="warning" text={warning} />}
    </View>
  );
}
