export function createFakeStorage(textsByKey = {}) {
  const values = new Map(Object.entries(textsByKey));
  return {
    getString: (key) => values.get(key),
    setString: jest.fn((key, value) => void values.set(key, value)),
  };
}
