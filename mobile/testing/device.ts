/** Stand-ins for the native modules, with the limits and error codes in their Swift and Kotlin. */
import { Platform } from 'react-native'

export const secrets = new Map()
export const files = new Map()

export const coded = (code) => Object.assign(new Error(code), { code })

/** Inside Expo Go on Android, other modules write to a cache that expo-file-system may not touch. */
const MODULES_CACHE = Platform.OS === 'android' ? 'file:///expo-go-cache' : 'file:///cache'

function reachable(uri) {
  if (uri.startsWith('file:///expo-go-cache')) throw coded('ERR_INVALID_PERMISSION')
  return uri
}

export const secureStore = {
  getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
  deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error(`Cannot keep ${key}`)
    secrets.set(key, value)
  }),
}

/** A "PDF" here is its HTML, so a test can read what was shared. */
export const print = {
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async ({ html, base64 }) => {
    const uri = `${MODULES_CACHE}/Print/${Math.random()}.pdf`
    files.set(uri, html)
    return { uri, base64: base64 ? Buffer.from(html).toString('base64') : undefined }
  }),
}

export const documentPicker = {
  getDocumentAsync: jest.fn(async ({ copyToCacheDirectory = true }) => {
    const uri = copyToCacheDirectory ? `${MODULES_CACHE}/DocumentPicker/1.csv` : 'content://docs/1'
    files.set(uri, 'a,b')
    return { assets: [{ uri, name: 'Parties.csv', size: 3 }] }
  }),
}

export const sharing = {
  shareAsync: jest.fn(async (uri) => {
    if (!files.has(reachable(uri))) throw new Error(`No file at ${uri}`)
  }),
}

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/')
    this.name = this.uri.split('/').at(-1)
  }
  create({ overwrite = false } = {}) {
    if (files.has(this.uri) && !overwrite) throw coded('ERR_FILE_ALREADY_EXISTS')
    files.set(this.uri, '')
  }
  get exists() {
    return files.has(this.uri)
  }
  write(data, { encoding = 'utf8' } = {}) {
    files.set(reachable(this.uri), Buffer.from(data, encoding).toString())
  }
  textSync() {
    return files.get(reachable(this.uri))
  }
  async text() {
    return this.textSync()
  }
  async bytes() {
    return Buffer.from(this.textSync())
  }
}

const folder = {
  uri: 'file:///Documents',
  list: () =>
    [...files.keys()].filter((uri) => uri.startsWith(folder.uri)).map((uri) => new File(uri)),
  createFile(name) {
    const file = new File(folder, name)
    file.create()
    return file
  },
}

export const pickerClosed = () =>
  coded(Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED')

export const fileSystem = {
  File,
  Paths: { cache: { uri: 'file:///cache' }, document: { uri: 'file:///app' } },
  Directory: { pickDirectoryAsync: jest.fn(async () => folder) },
}
