// Prints the values for src/propagation/field/coefficients.ts and the error table of docs/models.md.

import { roundToDecimals } from '@ridgelink/protocol';

import { resolveReferencePath } from '../conformance/reference-data';
import { CALIBRATED_MODELS } from '../src/propagation/field/coefficients';
import { fitCoefficients, MIXED_ENDS } from './fit';
import { readMeasurements } from './measurements';
import {
  leaveEachDataSetOut,
  summarizeErrors,
  validateModel,
} from './validate';

function printFigures(title: string, figures: object, decimalCount: number) {
  const text = JSON.stringify(
    figures,
    (_key, value) =>
      typeof value === 'number' ? roundToDecimals(value, decimalCount) : value,
    2
  );
  console.log(`${title}: ${text}\n`);
}

for (const model of CALIBRATED_MODELS) {
  const measurements = readMeasurements(
    resolveReferencePath('measurements'),
    model
  );
  printFigures(`${model} coefficients`, fitCoefficients(measurements), 1);

  const heldOut = leaveEachDataSetOut(measurements);
  printFigures(`${model} on held-out data sets`, validateModel(heldOut), 3);

  const dataSets = [...new Set(heldOut.map(({ dataSet }) => dataSet))];
  const meanErrorsDb = dataSets.map((name) => [
    name,
    summarizeErrors(
      heldOut.filter(({ dataSet }) => dataSet === name),
      MIXED_ENDS
    ).meanErrorDb,
  ]);
  printFigures(`${model} mean error, dB`, Object.fromEntries(meanErrorsDb), 1);
}
