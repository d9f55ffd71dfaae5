import type { Draft, DraftChoices } from '../../domain/draft';

export interface FormProps {
  readonly draft: Draft;
  readonly updateDraft: (update: (draft: Draft) => Draft) => void;
}

/** The `value` and `onChange` props of the control for one choice. */
export function bindChoice<Name extends keyof DraftChoices>(
  { draft, updateDraft }: FormProps,
  name: Name
) {
  return {
    value: draft.choices[name],
    onChange: (value: DraftChoices[Name]) =>
      updateDraft((current) => ({
        ...current,
        choices: { ...current.choices, [name]: value },
      })),
  };
}
