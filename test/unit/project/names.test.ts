import {
  createNumberedName,
  createUniqueName,
  shortenName,
  validateSiteName,
} from '@/features/project/domain/names';

describe('validateSiteName', () => {
  it('collapses white space', () => {
    expect(validateSiteName('  North \n ridge ', []).value).toBe('North ridge');
  });

  it.each(['<b>A & B</b>', '../x', '富士山', 'x'.repeat(60)])(
    'keeps %s as typed',
    (name) => {
      expect(validateSiteName(name, []).value).toBe(name);
    }
  );

  it.each([
    [' ', 'siteNameEmpty'],
    ['x'.repeat(61), 'siteNameTooLong'],
    ['SUMMIT', 'siteNameTaken'],
  ])('rejects "%s" with %s', (text, key) => {
    expect(validateSiteName(text, ['Summit']).error.key).toBe(key);
  });
});

describe('createUniqueName', () => {
  it('keeps a free name', () => {
    expect(createUniqueName('Summit', ['Mesa'])).toBe('Summit');
  });

  it('takes the first free number', () => {
    expect(createUniqueName('Summit', ['Summit', 'Summit 2'])).toBe('Summit 3');
  });

  it('treats a name in another letter case as taken', () => {
    expect(createUniqueName('Summit', ['summit'])).toBe('Summit 2');
  });
});

describe('shortenName', () => {
  const NAMES = [
    'Huerfano County water tower, north side',
    'Huerfano County water tower, south side',
    'Spanish Peaks Regional Health Center',
  ];

  it('keeps the word in which similar names differ', () => {
    expect(shortenName(NAMES[0], NAMES, 20)).toContain('north');
    expect(shortenName(NAMES[1], NAMES, 20)).toContain('south');
  });

  it('keeps the start of a name that is unlike the others', () => {
    expect(shortenName(NAMES[2], NAMES, 14)).toBe('Spanish Peaks…');
  });

  it('keeps names distinct that differ in two words', () => {
    const names = ['north', 'south'].flatMap((side) =>
      ['A', 'B'].map((mast) => `Huerfano County ${side} water tower ${mast}`)
    );

    const shortNames = names.map((name) => shortenName(name, names, 20));

    expect(new Set(shortNames).size).toBe(4);
  });

  it('stays within maxLength', () => {
    expect(shortenName(NAMES[0], NAMES, 12).length).toBeLessThanOrEqual(12);
  });
});

describe('createNumberedName', () => {
  it('skips a number that is taken', () => {
    expect(createNumberedName('Site', ['Mesa', 'site 3'])).toBe('Site 4');
  });
});
