import {
  type GeoPoint,
  type HeightReference,
  isInRange,
  MODEL_BANDS_MHZ,
  SUPPORTED_OPTIONS,
} from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';
import type { LengthSystem } from '@/core/units/length';
import type { DecimalSeparator } from '@/core/units/parse-number';
import { convertPower, type PowerUnit } from '@/core/units/power';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import type { Propagation } from '@/features/project/domain/parameters';
import type { SiteParameters } from '@/features/project/domain/project-actions';

import { formatFieldText, parseFieldText } from './field-text';
import {
  createNumberFields,
  NUMBER_FIELD_NAMES,
  type NumberField,
  type NumberFieldName,
} from './number-fields';

export interface DraftChoices extends Omit<
  Propagation,
  'freqMHz' | 'rainRateMmH'
> {
  readonly heightRef: HeightReference;
  readonly altitudeRef: HeightReference;
}

type DraftNumbers = Readonly<Record<NumberFieldName, number>>;

/** The Parameters form's contents before Apply. */
export interface Draft {
  /** What the form was opened with. */
  readonly parameters: SiteParameters;
  readonly lengthSystem: LengthSystem;
  readonly defaultPowerUnit: PowerUnit;
  readonly decimalSeparator: DecimalSeparator;
  readonly powerUnit: PowerUnit;
  /** The rules of each field for `lengthSystem` and `powerUnit`. */
  readonly fields: Record<NumberFieldName, NumberField>;
  /** True when there is no transmitter yet, so both coordinates may be blank. */
  readonly isPositionOptional: boolean;
  readonly choices: DraftChoices;
  /** Exact values in stored units, so that the rounded text of an untouched field changes nothing. NaN is an unset coordinate. */
  readonly numbers: DraftNumbers;
  /** Text that overrides `numbers` while it is being typed or is invalid. */
  readonly typedTexts: Readonly<Partial<Record<NumberFieldName, string>>>;
}

interface ParameterValues {
  readonly transmitterPosition: GeoPoint | null;
  readonly parameters: SiteParameters;
}

interface DraftEvaluation {
  readonly numbers: DraftNumbers;
  readonly errors: Partial<Record<NumberFieldName, Message>>;
}

export function createDraft(
  { transmitterPosition, parameters }: ParameterValues,
  { lengthSystem, powerUnit: defaultPowerUnit }: AppSettings,
  decimalSeparator: DecimalSeparator
): Draft {
  const { station, mobile, rangeM } = parameters;
  const { freqMHz, rainRateMmH, ...modelChoices } = parameters.propagation;
  const powerUnit = station.powerUnit ?? defaultPowerUnit;
  return {
    parameters,
    lengthSystem,
    defaultPowerUnit,
    decimalSeparator,
    powerUnit,
    fields: createNumberFields(lengthSystem, powerUnit),
    isPositionOptional: transmitterPosition === null,
    choices: {
      heightRef: station.heightRef,
      altitudeRef: mobile.heightRef,
      ...modelChoices,
    },
    numbers: {
      lat: NaN,
      lon: NaN,
      ...transmitterPosition,
      heightM: station.heightM,
      freqMHz,
      power: convertPower(station.powerDbm ?? NaN, 'dBm', powerUnit),
      txGainDbi: station.gainDbi,
      txCableLossDb: station.cableLossDb,
      rangeM,
      altitudeM: mobile.heightM,
      rxGainDbi: mobile.gainDbi,
      rxCableLossDb: mobile.cableLossDb,
      sensitivityDbm: mobile.sensitivityDbm,
      rainRateMmH,
    },
    typedTexts: {},
  };
}

export function getFieldText(draft: Draft, name: NumberFieldName): string {
  const value = draft.numbers[name];
  return (
    draft.typedTexts[name] ??
    (Number.isNaN(value)
      ? ''
      : formatFieldText(draft.fields[name], value, draft.decimalSeparator))
  );
}

export function setFieldText(
  draft: Draft,
  name: NumberFieldName,
  text: string
): Draft {
  return { ...draft, typedTexts: { ...draft.typedTexts, [name]: text } };
}

/** Sets exact values and discards the typed text of their fields. */
export function setNumbers(
  draft: Draft,
  numbers: Partial<DraftNumbers>
): Draft {
  const typedTexts = Object.fromEntries(
    Object.entries(draft.typedTexts).filter(([name]) => !(name in numbers))
  );
  return { ...draft, numbers: { ...draft.numbers, ...numbers }, typedTexts };
}

/** Replaces valid typed text, such as `5.8 GHz`, with its value. Invalid text stays. */
export function commitFieldText(draft: Draft, name: NumberFieldName): Draft {
  const text = draft.typedTexts[name];
  if (text === undefined) return draft;
  return parseFieldText(draft.fields[name], text, draft.decimalSeparator).match(
    (value) => setNumbers(draft, { [name]: value }),
    () => draft
  );
}

/** Converts the power. Text that is invalid in the old unit stays, and is read in the new one. */
export function setPowerUnit(draft: Draft, powerUnit: PowerUnit): Draft {
  const committed = commitFieldText(draft, 'power');
  const power = convertPower(
    committed.numbers.power,
    draft.powerUnit,
    powerUnit
  );
  return {
    ...committed,
    powerUnit,
    fields: createNumberFields(draft.lengthSystem, powerUnit),
    numbers: { ...committed.numbers, power },
  };
}

export function evaluateDraft(draft: Draft): DraftEvaluation {
  const isPositionBlank =
    draft.isPositionOptional &&
    !getFieldText(draft, 'lat').trim() &&
    !getFieldText(draft, 'lon').trim();
  const numbers = {
    ...draft.numbers,
    ...(isPositionBlank && { lat: NaN, lon: NaN }),
  };
  const errors: DraftEvaluation['errors'] = {};
  const isRainHidden =
    !SUPPORTED_OPTIONS[draft.choices.model].includes('rainRateMmH');

  for (const name of NUMBER_FIELD_NAMES) {
    const isUnset = Number.isNaN(numbers[name]);
    if (
      (isUnset && isPositionBlank) ||
      (name === 'rainRateMmH' && isRainHidden)
    )
      continue;
    const text = draft.typedTexts[name] ?? (isUnset ? '' : undefined);
    if (text === undefined) continue;

    const parsed = parseFieldText(
      draft.fields[name],
      text,
      draft.decimalSeparator
    );
    if (parsed.isOk()) numbers[name] = parsed.value;
    else errors[name] = parsed.error;
  }
  return { numbers, errors };
}

/** Null while any field has an error. */
export function buildParameterValues(draft: Draft): ParameterValues | null {
  const { numbers, errors } = evaluateDraft(draft);
  if (Object.keys(errors).length > 0) return null;

  const { lat, lon, freqMHz, rainRateMmH } = numbers;
  const { heightRef, altitudeRef, ...modelChoices } = draft.choices;
  const { powerUnit, parameters } = draft;
  return {
    transmitterPosition: Number.isNaN(lat) ? null : { lat, lon },
    parameters: {
      station: {
        ...parameters.station,
        heightM: numbers.heightM,
        heightRef,
        powerDbm: convertPower(numbers.power, powerUnit, 'dBm'),
        powerUnit: powerUnit === draft.defaultPowerUnit ? null : powerUnit,
        gainDbi: numbers.txGainDbi,
        cableLossDb: numbers.txCableLossDb,
      },
      rangeM: numbers.rangeM,
      mobile: {
        ...parameters.mobile,
        heightM: numbers.altitudeM,
        heightRef: altitudeRef,
        gainDbi: numbers.rxGainDbi,
        cableLossDb: numbers.rxCableLossDb,
        sensitivityDbm: numbers.sensitivityDbm,
      },
      propagation: { freqMHz, ...modelChoices, rainRateMmH },
    },
  };
}

export function hasChanges(draft: Draft, initialDraft: Draft): boolean {
  return (
    JSON.stringify(buildParameterValues(draft)) !==
    JSON.stringify(buildParameterValues(initialDraft))
  );
}

export function isFrequencyOutsideBand(draft: Draft): boolean {
  const { numbers, errors } = evaluateDraft(draft);
  return (
    !errors.freqMHz &&
    !isInRange(numbers.freqMHz, MODEL_BANDS_MHZ[draft.choices.model])
  );
}

/** Power minus the transmitter's cable loss plus its antenna gain; null while one of them is invalid. */
export function computeEirpDbm(draft: Draft): number | null {
  const { numbers, errors } = evaluateDraft(draft);
  if (errors.power || errors.txCableLossDb || errors.txGainDbi) return null;
  return (
    convertPower(numbers.power, draft.powerUnit, 'dBm') -
    numbers.txCableLossDb +
    numbers.txGainDbi
  );
}
