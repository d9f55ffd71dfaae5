import {
  createUniqueName,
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
