/** Stand-ins for the native modules, with the limits and error codes in their Swift and Kotlin. */
import { Platform } from 'react-native'

export const secrets = new Map()
export const files = new Map()

export const coded = (code) => Object.assign(new Error(code), { code })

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
  printToFileAsync: jest.fn(async ({ html }) => {
    const uri = `file:///cache/Print/${Math.random()}.pdf`
    files.set(uri, html)
    return { uri }
  }),
}

export const sharing = {
  shareAsync: jest.fn(async (uri) => {
    if (!files.has(uri)) throw new Error(`No file at ${uri}`)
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
  write(data) {
    files.set(this.uri, Buffer.from(data).toString())
  }
  async bytes() {
    return Buffer.from(files.get(this.uri))
  }
  delete() {
    files.delete(this.uri)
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
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: { pickDirectoryAsync: jest.fn(async () => folder) },
}
