import { File, Paths } from 'expo-file-system'

const fileOf = (name: string): File => new File(Paths.document, `${name}.json`)

/** Text on the device that is read and written at once, so that a form's first render has it. */
export const formStorage = {
  read(name: string): string | null {
    const file = fileOf(name)
    return file.exists ? file.textSync() : null
  },
  write: (name: string, text: string): void => fileOf(name).write(text),
}

/** A browser has several windows on the same storage. The app has one. */
export const windowId = (): string => 'app'
