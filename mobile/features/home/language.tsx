import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Chips } from '@/components/ui/chips'
import { language, type Language } from '@/lib/i18n'
import { changeLanguage, LANGUAGE_NAMES, resumeLanguage } from '@/lib/language'
import { notifyError } from '@/lib/notify'
import { useStore } from '@/lib/store'

/** `t` is a plain function, so a change of language draws everything anew. */
export function InLanguage({ children }: { children: ReactNode }): ReactElement | null {
  const [resumed, setResumed] = useState(false)
  const current = useStore(language)
  useEffect(() => {
    void resumeLanguage()
      .catch(notifyError)
      .finally(() => setResumed(true))
  }, [])
  return resumed ? <Fragment key={current}>{children}</Fragment> : null
}

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}))

export function LanguageChoice(): ReactElement {
  return (
    <Chips
      options={OPTIONS}
      value={useStore(language)}
      onChange={(next) => void changeLanguage(next).catch(notifyError)}
    />
  )
}
