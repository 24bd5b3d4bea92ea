/** AsyncStorage in memory. `around` wraps each call, and `fits` says whether a write has room. */
export function memoryDisk({ stored = new Map(), around = async (step) => step(), fits = () => true } = {}) {
  return {
    stored,
    getAllKeys: () => around(() => [...stored.keys()].reverse()),
    multiGet: (keys) => around(() => keys.map((key) => [key, stored.get(key) ?? null])),
    multiRemove: (keys) => around(() => keys.forEach((key) => stored.delete(key))),
    setItem: (key, text) =>
      around(() => {
        if (!fits(key, text)) throw new Error('The disk is full');
        stored.set(key, text);
      }),
  };
}
