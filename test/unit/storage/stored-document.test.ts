import * as z from 'zod';

import { openDocument } from '@/core/storage/stored-document';

import { createFakeStorage } from '../../support/fake-storage';

const FORMAT = {
  key: 'counter',
  migrations: [
    ({ count }) => ({ count: count + 1 }),
    ({ count }) => ({ count: count * 10 }),
  ],
  schema: z.object({ count: z.number() }),
  createDefault: () => ({ count: 0 }),
};

function openTexts(textsByKey, format = FORMAT) {
  const storage = createFakeStorage(textsByKey);
  return { storage, ...openDocument(storage, format) };
}

it('opens the default on a first launch', () => {
  expect(openTexts({})).toMatchObject({
    initialValue: { count: 0 },
    problem: null,
  });
});

it.each([
  [1, 60],
  [2, 50],
  [3, 5],
])('runs each migration after version %d, in order', (version, count) => {
  const counter = JSON.stringify({ version, count: 5 });

  expect(openTexts({ counter }).initialValue).toEqual({ count });
});

it('saves with the current version', () => {
  const { storage, saveValue } = openTexts({});

  saveValue({ count: 7 });

  expect(storage.getString('counter')).toBe('{"version":3,"count":7}');
});

describe('the document of version 2', () => {
  const preferences = '{"version":2,"count":5}';

  it('is migrated without a write', () => {
    const { storage, initialValue } = openTexts({ preferences });

    expect(initialValue).toEqual({ count: 50 });
    expect(storage.setString).not.toHaveBeenCalled();
  });

  it('is intact after a save', () => {
    const { storage, saveValue } = openTexts({ preferences });

    saveValue({ count: 7 });

    expect(storage.getString('preferences')).toBe(preferences);
  });

  it('is no longer read after a save', () => {
    const { storage, saveValue } = openTexts({ preferences });

    saveValue({ count: 7 });

    expect(openDocument(storage, FORMAT).initialValue).toEqual({ count: 7 });
  });

  it('is intact after a migration that throws', () => {
    const failMigration = () => {
      throw new Error('Migration failed');
    };
    const { storage, problem, saveValue } = openTexts(
      { preferences },
      { ...FORMAT, migrations: [failMigration, failMigration] }
    );

    saveValue({ count: 7 });

    expect(problem).toBe('damaged');
    expect(storage.getString('preferences')).toBe(preferences);
  });
});

describe.each(['', '{"version":3,"cou', 'null', '[]', '{"version":3}'])(
  'the damaged text "%s"',
  (counter) => {
    it('is reported', () => {
      expect(openTexts({ counter }).problem).toBe('damaged');
    });

    it('is never overwritten', () => {
      const { storage, saveValue } = openTexts({ counter });

      saveValue({ count: 7 });

      expect(storage.getString('counter')).toBe(counter);
    });

    it('does not keep later values from being saved', () => {
      const { storage, saveValue } = openTexts({ counter });

      saveValue({ count: 7 });

      expect(openDocument(storage, FORMAT)).toMatchObject({
        initialValue: { count: 7 },
        problem: null,
      });
    });
  }
);

describe('a newer document', () => {
  const counter = '{"version":4,"count":5}';

  it('is reported', () => {
    expect(openTexts({ counter }).problem).toBe('newer');
  });

  it('makes a save fail without a write', () => {
    const { storage, saveValue } = openTexts({ counter });

    expect(saveValue({ count: 7 }).isErr()).toBe(true);
    expect(storage.setString).not.toHaveBeenCalled();
  });
});
