import * as SecureStore from 'expo-secure-store'

/** Secrets on the device. A key holds only letters, digits, ".", "-" and "_"; a value stays under 2 KB. */
export interface Vault {
  read(key: string): Promise<string | null>
  keep(key: string, value: string): Promise<void>
  forget(key: string): Promise<void>
}

export const vault: Vault = {
  read: (key) => SecureStore.getItemAsync(key),
  keep: (key, value) => SecureStore.setItemAsync(key, value),
  forget: (key) => SecureStore.deleteItemAsync(key),
}

/** For secrets that a browser must not keep. On a phone the secure store is safe for them too. */
export const passingVault: Vault = vault
