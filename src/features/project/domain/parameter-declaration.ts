import type { NumberRange } from '@ridgelink/protocol';

/** What a number measures. It selects the units that a form shows and accepts. */
export type QuantityKind =
  | 'latitude'
  | 'longitude'
  | 'height'
  | 'width'
  | 'distance'
  | 'angle'
  | 'frequency'
  | 'power'
  | 'gain'
  | 'loss'
  | 'sensitivity'
  | 'rainRate'
  | 'dimensionless';

export interface NumberParameter<Value extends number | null = number | null> {
  readonly type: 'number';
  readonly quantity: QuantityKind;
  readonly range: NumberRange;
  /** A parameter whose default is null may be left unset. */
  readonly defaultValue: Value;
}

export interface ChoiceParameter<
  Value extends string | number | null = string | number | null,
> {
  readonly type: 'choice';
  readonly options: readonly Value[];
  readonly defaultValue: Value;
}

/** A nested group of parameters, which is null as a whole until it is set. */
interface GroupParameter<Values extends object = object> {
  readonly type: 'group';
  readonly group: ParameterGroup;
  readonly defaultValue: Values | null;
}

/** A measured antenna pattern: 360 attenuations in each plane, as in an MSI file. */
export interface PatternFile {
  readonly name: string;
  readonly horizontalDb: number[];
  readonly verticalDb: number[];
}

interface PatternFileParameter {
  readonly type: 'patternFile';
  readonly defaultValue: PatternFile | null;
}

export type Parameter =
  NumberParameter | ChoiceParameter | GroupParameter | PatternFileParameter;
export type ParameterGroup = Readonly<Record<string, Parameter>>;

export type ValuesOf<Group extends ParameterGroup> = {
  readonly [Name in keyof Group]: Group[Name]['defaultValue'];
};

export function declareNumber(
  quantity: QuantityKind,
  range: NumberRange,
  defaultValue: number
): NumberParameter<number> {
  return { type: 'number', quantity, range, defaultValue };
}

export function declareOptionalNumber(
  quantity: QuantityKind,
  range: NumberRange
): NumberParameter {
  return { type: 'number', quantity, range, defaultValue: null };
}

export function declareChoice<Value extends string | number | null>(
  options: readonly Value[],
  defaultValue: NoInfer<Value>
): ChoiceParameter<Value> {
  return { type: 'choice', options, defaultValue };
}

export function declareOptionalGroup<Group extends ParameterGroup>(
  group: Group
): GroupParameter<ValuesOf<Group>> {
  return { type: 'group', group, defaultValue: null };
}

export function declarePatternFile(): PatternFileParameter {
  return { type: 'patternFile', defaultValue: null };
}

export function createDefaultValues<Group extends ParameterGroup>(
  group: Group
): ValuesOf<Group> {
  return Object.fromEntries(
    Object.entries(group).map(([name, { defaultValue }]) => [
      name,
      defaultValue,
    ])
  ) as ValuesOf<Group>;
}
