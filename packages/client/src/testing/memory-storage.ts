/** AsyncStorage in memory, with Android's limits: 6 MB in all and 2 MB under a key. */
export function memoryStorage(limit = 6 * 1024 * 1024) {
  const held = new Map()
  const size = (key, value) => Buffer.byteLength(key + value)
  const storage = {
    held,
    bytes: () => [...held].reduce((total, [key, value]) => total + size(key, value), 0),
    getAllKeys: async () => [...held.keys()],
    getItem: async (key) => held.get(key) ?? null,
    removeItem: async (key) => void held.delete(key),
    async setItem(key, value) {
      const freed = held.has(key) ? size(key, held.get(key)) : 0
      if (size(key, value) > 2_000_000 || storage.bytes() - freed + size(key, value) > limit)
        throw new Error('database or disk is full')
      held.set(key, value)
    },
  }
  return storage
}
