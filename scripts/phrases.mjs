// Finds every English phrase in the source. Run alone, it lists those that a language lacks.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import ts from 'typescript'

const ROOT = fileURLToPath(new URL('..', import.meta.url))
const FOLDERS = [
  'src',
  'packages/core/src',
  'packages/client/src',
  'mobile/app',
  'mobile/components',
  'mobile/features',
  'mobile/lib',
]
const MARKERS = ['t', 'say', 'label']

export const LANGUAGES = ['hi', 'gu']

export const translationsOf = (language) =>
  JSON.parse(readFileSync(join(ROOT, `mobile/locales/${language}.json`), 'utf8'))

/** Each phrase, with the first file that has it. */
export function findPhrases() {
  const phrases = new Map()
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)),
  )
  for (const file of files
    .filter((name) => /\.tsx?$/.test(name) && !/\.test\.|testing/.test(name))
    .sort()) {
    const take = (node) => {
      if (ts.isConditionalExpression(node)) [node.whenTrue, node.whenFalse].forEach(take)
      else if (ts.isStringLiteralLike(node) && !phrases.has(node.text)) phrases.set(node.text, file)
    }
    const visit = (node) => {
      if (
        ts.isCallExpression(node) &&
        MARKERS.includes(node.expression.escapedText) &&
        node.arguments[0]
      )
        take(node.arguments[0])
      ts.forEachChild(node, visit)
    }
    visit(ts.createSourceFile(file, readFileSync(join(ROOT, file), 'utf8'), ts.ScriptTarget.Latest))
  }
  return phrases
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const translations = translationsOf(process.argv[2] ?? 'hi')
  for (const [phrase, file] of findPhrases())
    if (!translations[phrase]) console.log(`${file}\t${phrase}`)
}
