import type { Vault } from './vault'

const vaultIn = (storage: Storage): Vault => ({
  read: async (key) => storage.getItem(key),
  keep: async (key, value) => storage.setItem(key, value),
  forget: async (key) => storage.removeItem(key),
})

export const vault = vaultIn(localStorage)
export const passingVault = vaultIn(sessionStorage)
