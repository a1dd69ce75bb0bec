import type { z } from 'zod'
import { inEnglish, say, type Phrase } from './phrase'

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 502 | 503 | 504

export interface RefusalBody {
  error: string
  code: string
  field?: string
  phrase: Phrase
  /** With 409: the record as the server has it. */
  current?: unknown
  details?: unknown
}

export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly phrase: Phrase,
    readonly extra: Pick<RefusalBody, 'field' | 'current' | 'details'> = {},
  ) {
    super(inEnglish(phrase))
  }

  get body(): RefusalBody {
    return { error: this.message, code: this.code, phrase: this.phrase, ...this.extra }
  }
}

/** Invalid, or against a rule of the books. */
export function invalid(code: string, phrase: Phrase, field?: string): Refusal {
  return new Refusal(422, code, phrase, { field })
}

export function notFound(): Refusal {
  return new Refusal(404, 'notFound', say('This record was not found.'))
}

/** A schema that also runs rules of the books, so that a form marks their refusal before anything is sent. */
export function withRules<Input>(
  schema: z.ZodType<Input>,
  rules: (input: Input) => void,
): z.ZodType<Input> {
  return schema.superRefine((input, check) => {
    try {
      if (!check.issues.length) rules(input)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      const { text: message, values: params } = error.phrase
      check.addIssue({ code: 'custom', message, params, path: error.extra.field?.split('.') })
    }
  })
}

export interface FieldFault {
  field: string
  phrase: Phrase
}

/** Schema issues as sentences for a person; the form and the server show the same ones. */
export function fieldFaults(error: z.ZodError): FieldFault[] {
  return error.issues.map((issue) => ({ field: issue.path.join('.'), phrase: explain(issue) }))
}

function explain(issue: z.core.$ZodIssue): Phrase {
  switch (issue.code) {
    case 'custom':
      return say(issue.message, issue.params)
    case 'too_big': {
      const max = Number(issue.maximum)
      if (issue.origin === 'string') return say('Use at most {{max}} characters.', { max })
      if (issue.origin === 'array') return say('At most {{max}} rows are allowed.', { max })
      return say('Enter {{max}} or less.', { max })
    }
    case 'too_small': {
      const min = Number(issue.minimum)
      if (issue.origin === 'array') return say('Add at least one row.')
      if (issue.origin !== 'string') return say('Enter {{min}} or more.', { min })
      return min > 1 ? say('Use at least {{min}} characters.', { min }) : say('This is needed.')
    }
    case 'invalid_type':
      if (/received (undefined|null)/.test(issue.message)) return say('This is needed.')
      return issue.expected === 'number' || issue.expected === 'int'
        ? say('Enter a whole number.')
        : say('This should be of type {{type}}.', { type: issue.expected })
    case 'invalid_value':
      return say('Choose one of: {{choices}}.', { choices: issue.values.join(', ') })
    case 'invalid_format':
      if (issue.format === 'email') return say('Enter an e-mail address, like name@example.com.')
      return issue.format === 'guid' ? say('Choose one from the list.') : say('This is not valid.')
    default:
      return say('This is not valid.')
  }
}
