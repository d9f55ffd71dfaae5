import * as fc from 'fast-check';

import { OBSTACLE_PARAMETERS } from '@/features/project/domain/obstacle';
import {
  PROPAGATION_PARAMETERS,
  STATION_PARAMETERS,
  SWEEP_PARAMETERS,
} from '@/features/project/domain/parameters';

/** JSON has no negative zero, which adding 0 removes. */
const generateNumber = ({ min, max }) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const generateRecord = (fields) => fc.record(fields, { noNullPrototype: true });

const attenuations = fc
  .nat(40)
  .map((peakDb) =>
    Array.from({ length: 360 }, (_, index) => (peakDb * index) / 360)
  );
const patternFile = generateRecord({
  name: fc.string(),
  horizontalDb: attenuations,
  verticalDb: attenuations,
});

function generateValue(parameter) {
  if (parameter.type === 'choice') return fc.constantFrom(...parameter.options);
  if (parameter.type === 'group')
    return fc.option(generateGroup(parameter.group));
  if (parameter.type === 'patternFile') return fc.option(patternFile);
  const number = generateNumber(parameter.range);
  return parameter.defaultValue === null ? fc.option(number) : number;
}

function generateGroup(group) {
  return generateRecord(
    Object.fromEntries(
      Object.entries(group).map(([name, parameter]) => [
        name,
        generateValue(parameter),
      ])
    )
  );
}

const name = fc.string({ unit: 'grapheme', minLength: 1 });
const position = generateRecord({
  lat: generateNumber({ min: -90, max: 90 }),
  lon: generateNumber({ min: -180, max: 180 }),
});
const station = generateGroup(STATION_PARAMETERS);
const propagation = generateGroup(PROPAGATION_PARAMETERS);
const setupFields = {
  station,
  rangeM: generateValue(SWEEP_PARAMETERS.rangeM),
  propagation: fc.option(propagation),
  mobile: fc.option(station),
};
const site = generateRecord({
  id: fc.uuid(),
  name,
  position,
  isVisible: fc.boolean(),
  ...setupFields,
});
const route = generateRecord({
  id: fc.uuid(),
  name,
  segments: fc.array(fc.array(position, { minLength: 2, maxLength: 4 }), {
    minLength: 1,
    maxLength: 2,
  }),
});
const obstacle = fc
  .tuple(fc.uuid(), position, generateGroup(OBSTACLE_PARAMETERS))
  .map(([id, position, shape]) => ({ id, position, ...shape }));

export const arbitraryProject = generateRecord({
  id: fc.uuid(),
  name: fc.option(name),
  propagation,
  mobile: station,
  sites: fc.array(site, { maxLength: 3 }),
  routes: fc.array(route, { maxLength: 2 }),
  obstacles: fc.array(obstacle, { maxLength: 2 }),
  pendingSetup: generateRecord(setupFields),
}).map((project) => ({
  ...project,
  activeSiteId:
    project.sites.find(({ station }) => station.powerDbm !== null)?.id ?? null,
}));
