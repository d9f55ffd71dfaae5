import { t, type TextKey } from '@/core/i18n/translate';
import type {
  ChoiceParameter,
  ParameterGroup,
  ValuesOf,
} from '@/features/project/domain/parameter-declaration';

/** The parameters that have a label in the dictionary. */
type FieldName<Key = TextKey> = Key extends `field.${infer Name}`
  ? Name
  : never;

/** Returns a function that gives the props of one parameter's row: its label, declaration, value and setter. */
export function bindFields<Group extends ParameterGroup>(
  section: string,
  group: Group,
  values: ValuesOf<Group>,
  updateValues: (changes: Partial<ValuesOf<Group>>) => void
) {
  return <Name extends keyof Group & FieldName>(name: Name) => ({
    section,
    label: t(`field.${name}`),
    parameter: group[name],
    value: values[name],
    onChange: (value: ValuesOf<Group>[Name]) => {
      const changes: Partial<ValuesOf<Group>> = {};
      changes[name] = value;
      updateValues(changes);
    },
  });
}

interface BoundChoice<Value extends string | number | null> {
  readonly label: string;
  readonly parameter: ChoiceParameter<Value>;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** The props of a picker or a segmented control. */
export function getChoiceProps<Value extends string | number | null>({
  label,
  parameter,
  value,
  onChange,
}: BoundChoice<Value>) {
  return { label, options: parameter.options, value, onChange };
}
