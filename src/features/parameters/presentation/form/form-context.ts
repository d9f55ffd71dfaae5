import { createContext, use } from 'react';
import type { TextInput } from 'react-native';

export interface Form {
  /** Marks `input` as invalid until the returned function is called. */
  readonly registerInvalidInput: (input: TextInput) => () => void;
  readonly hasInvalidInput: boolean;
  /** Changes when the fields must drop their typed text. */
  readonly resetCount: number;
  /** Call it when values are replaced as a whole, as by a preset. */
  readonly resetTypedTexts: () => void;
}

export const FormContext = createContext<Form | null>(null);

export function useForm(): Form {
  const form = use(FormContext);
  if (!form) throw new Error('No FormSheet is mounted');
  return form;
}
