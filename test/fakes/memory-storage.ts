/** An in-memory AsyncStorage. Pass the `values` of an earlier instance to simulate a restart. */
export function createMemoryStorage(initialValues: Iterable<readonly [string, string]> = []) {
  const values = new Map(initialValues);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}
