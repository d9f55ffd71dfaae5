export const unitsTexts = {
  numberMalformed: 'Enter one number, such as {example}.',
  numberUnknownUnit: '“{typedUnit}” is not a unit of this value. Use {units}.',
  numberNotPositive: 'Enter more than 0 {unit}.',
  numberReadAs: 'Read as {value}. If you mean {alternative}, type it that way.',
} as const;
