import { createHeight, readResult } from './import-helpers';

function readHeightColumn(title, cell, answers) {
  return readResult(
    `name\tlat\tlon\t${title}\nMestas\t37.5842\t-105.2217\t${cell}`,
    answers
  );
}

it.each([
  ['Antenna height (ft)', '30', 9.144],
  ['antennaHeightM', '9', 9],
  ['AGL [m]', '9,5', 9.5],
  ['Height above ground, feet', '30', 9.144],
  ['Antenna height above terrain (m)', '9', 9],
  ['Antennenhöhe über Grund (m)', '9', 9],
  ['Overall Height Above Ground (AGL) m', '9', 9],
  ['Antenna centerline (ft)', '30', 9.144],
  ['Altura de la antena (m)', '9', 9],
  ['HAAT (m)\tRCAGL (m)', '120\t9', 9],
  ['mast', '30 ft', 9.144],
  ['height', "30'", 9.144],
  ['height_m', '30 ft', 9.144],
  ['height_m', '1.25E+01', 12.5],
  ['antenna_height_ft', '1,200', 365.76],
  ['height\tunit', '30\tfeet', 9.144],
  ['Antenna\tTower height (m)\tAntenna height (m)', 'Yagi\t60\t9', 9],
])('reads "%s" with "%s" without a question', async (title, cell, heightM) => {
  expect(await readHeightColumn(title, cell)).toMatchObject({
    sites: [{ height: createHeight(heightM) }],
    questions: [],
  });
});

it.each([
  ['Antenna height AMSL (m)', '3200'],
  ['antenna height', '3200 m ASL'],
  ['height_m\theight_reference', '3200\tAMSL'],
])('reads "%s" with "%s" as above sea level', async (title, cell) => {
  expect(await readHeightColumn(title, cell)).toMatchObject({
    sites: [{ height: createHeight(3200, 'AMSL') }],
    questions: [],
  });
});

it.each([
  ['Elevation (m)', '30'],
  ['altitude_ft', '30'],
  ['ele', '30'],
  ['Ground height (m)', '30'],
  ['Height ASL (m)', '30'],
  ['Tower elevation (m)', '30'],
  ['Tree height (m)', '30'],
  ['Height above average terrain (m)', '30'],
  ['Antenna diameter (m)', '1.2'],
  ['Antenna gain', '6'],
  ['Antenna', '6 dBi omni'],
  ['height_m', 'n/a'],
])('takes no antenna height from "%s" with "%s"', async (title, cell) => {
  expect(await readHeightColumn(title, cell)).toMatchObject({
    sites: [{ height: null }],
    questions: [],
  });
});

it('reads a separator before three digits as the coordinates use it', async () => {
  const { sites } = await readResult(
    'name;lat;lon;antenna (m)\nMestas;37,5842;-105,2217;12,500'
  );
  expect(sites[0].height).toEqual(createHeight(12.5));
});

it.each([
  ['Install height (m)', '9', 'antenna'],
  ['Site height (m)', '120', 'antenna'],
  ['Tower base height ASL (m)', '3200', 'ground'],
])('asks what "%s" with "%s" measures', async (title, cell, answer) => {
  const { questions } = await readHeightColumn(title, cell);
  expect(questions).toMatchObject([{ id: 'heightMeaning', answer }]);
});

describe('a height without a unit', () => {
  it('is not guessed', async () => {
    expect(await readHeightColumn('antenna', '30')).toMatchObject({
      sites: [{ height: null }],
      questions: [{ id: 'heightUnit', answer: null }],
    });
  });

  it('follows the answer, and keeps its question', async () => {
    expect(
      await readHeightColumn('antenna', '30', { heightUnit: 'ft' })
    ).toMatchObject({
      sites: [{ height: createHeight(9.144) }],
      questions: [{ id: 'heightUnit', answer: 'ft' }],
    });
  });
});

describe('a bare "Height" column of mountains', () => {
  it('is presumed to be the ground, with a question', async () => {
    expect(await readHeightColumn('Height (m)', '3526')).toMatchObject({
      sites: [{ height: null }],
      questions: [{ id: 'heightMeaning', answer: 'ground' }],
    });
  });

  it('follows the answer', async () => {
    const answers = { heightMeaning: 'antenna' };
    const { sites } = await readHeightColumn('Height (m)', '3526', answers);
    expect(sites[0].height).toEqual(createHeight(3526));
  });
});

it.each([
  ['tall', 'is not in feet or metres'],
  ['5 6', 'is not in feet or metres'],
  ['-3', 'is negative or too large'],
])('skips a row whose height is "%s"', async (cell, cause) => {
  const { skipped } = await readHeightColumn(
    'height_m',
    `9\nBarn\t37.5\t-105.2\t${cell}`
  );
  expect(skipped).toEqual([`Row 3, “Barn”: The height “${cell}” ${cause}.`]);
});
