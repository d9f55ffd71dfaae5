import { useState } from 'react';

import type { Message } from '@/core/i18n/translate';
import type { Unit } from '@/core/units/unit';
import type { NumberParameter } from '@/features/project/domain/parameter-declaration';

import { formatFieldText, readFieldText } from '../../domain/field-text';
import { useForm } from './form-context';

interface FieldOptions {
  readonly parameter: NumberParameter;
  readonly value: number | null;
  readonly unit: Unit;
  readonly isOptional: boolean;
  readonly onChange: (value: number | null) => void;
}

interface TypedText {
  readonly text: string;
  /** Returns while the text is invalid, so that a valid prefix such as the 30 of 300 is not kept. */
  readonly valueBeforeTyping: number | null;
  /** The value that `text` gave the form. Any other value was set from elsewhere, and replaces the text. */
  readonly value: number | null;
  readonly resetCount: number;
}

/**
 * The text of a number field. The form holds the exact value, so the rounded text of an untouched
 * field changes nothing. Typed text overrides it until it is valid and the field loses focus.
 */
export function useFieldText({
  parameter,
  value,
  unit,
  isOptional,
  onChange,
}: FieldOptions) {
  const { resetCount } = useForm();
  const [lastTyped, setTyped] = useState<TypedText | null>(null);
  const typed =
    lastTyped?.resetCount === resetCount && lastTyped.value === value
      ? lastTyped
      : null;
  const text =
    typed?.text ??
    (value === null ? '' : formatFieldText(parameter, value, unit));

  function findError(): Message | null {
    if (text.trim() === '') return isOptional ? null : { key: 'errorBlank' };
    return reading?.value.isErr() ? reading.value.error : null;
  }
  const reading = typed && readFieldText(parameter, typed.text, unit);
  const error = findError();
  const notice = reading?.notice ?? null;

  function changeText(newText: string, textUnit = unit) {
    const valueBeforeTyping = typed ? typed.valueBeforeTyping : value;
    const newValue =
      newText.trim() === '' && isOptional
        ? null
        : readFieldText(parameter, newText, textUnit).value.unwrapOr(
            valueBeforeTyping
          );
    setTyped({ text: newText, value: newValue, valueBeforeTyping, resetCount });
    onChange(newValue);
  }

  return {
    text,
    error,
    notice,
    changeText,
    /** Replaces valid text, such as `5.8 GHz`, with its value. Ambiguous text stays with its notice. */
    commitText: () => {
      if (!error && !notice) setTyped(null);
    },
    /** A valid value is converted. Text that is invalid in the old unit is read in the new one. */
    adoptUnit: (newUnit: Unit) => {
      if (error) changeText(text, newUnit);
      else setTyped(null);
    },
  };
}
