import { formatQty, plain, sum } from '@textile/core/money'
import { useRef, useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { FlatList, Pressable, View, type TextInput } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { spoken, t } from '@/lib/i18n'
import { FigureStrip } from '../data/facts'
import type { FieldProps } from '../form/fields'
import { useField } from '../form/use-field'
import { Button, ButtonRow } from '../ui/button'
import { Input, Opener } from '../ui/input'
import { Sheet } from '../ui/sheet'
import { Text } from '../ui/text'
import { addTakas } from './taka-list'

const ACROSS = 4

interface TakaSheetProps {
  title: string
  takas: string[]
  unit: string
  onChange(takas: string[]): void
  onClose(): void
}

function TakaSheet({ title, takas, unit, onChange, onClose }: TakaSheetProps): ReactElement {
  const [text, setText] = useState('')
  const [error, setError] = useState<string>()
  /** The taka being corrected; else the next one is being typed. */
  const [editing, setEditing] = useState<number | null>(null)
  const input = useRef<TextInput>(null)
  const isDesk = useIsDesk()
  const grid = useRef<FlatList<string>>(null)

  function take(typed: string): boolean {
    const at = editing ?? takas.length
    const result = addTakas(takas.slice(0, at), typed)
    setError(result.fault && spoken(result.fault))
    setText(result.fault ? typed : '')
    if (result.fault) return false
    onChange([...result.takas, ...takas.slice(at + 1)])
    setEditing(null)
    return true
  }
  // A pasted column arrives at once with its line ends, or with spaces in their place.
  const change = (typed: string): void => void (/[\s;]/.test(typed) ? take(typed) : setText(typed))
  const correct = (index: number): void => {
    if (editing === null && text && !take(text)) return
    setEditing(index)
    setText(plain(takas[index] ?? 0))
    input.current?.focus()
  }
  const close = (): void => void (take(text) && onClose())

  return (
    <Sheet open tall title={title} onClose={close}>
      <FigureStrip
        figures={[
          { label: t('Takas'), value: String(takas.length) },
          { label: t('Total'), value: `${formatQty(sum(takas))} ${unit}` },
        ]}
      />
      <FlatList
        ref={grid}
        data={takas}
        numColumns={ACROSS}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() =>
          editing === null && grid.current?.scrollToEnd({ animated: false })
        }
        ListEmptyComponent={
          <Text color="muted">
            {t('Type each length and press Enter, or paste a column. Tap a taka to correct it.')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <View className="w-1/4 p-0.5">
            <Pressable
              role="button"
              onPress={() => correct(index)}
              className={`min-h-11 flex-row items-center justify-between rounded-control border px-2 active:bg-quiet ${index === editing ? 'border-primary' : 'border-line'}`}
            >
              <Text size="caption" color="muted">
                {index + 1}
              </Text>
              <Text strong>{plain(item)}</Text>
            </Pressable>
          </View>
        )}
      />
      <Input
        ref={input}
        autoFocus
        label={t('Taka {{number}}', { number: (editing ?? takas.length) + 1 })}
        suffix={unit}
        keyboardType="decimal-pad"
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        error={error}
        onChangeText={change}
        onSubmitEditing={() => (isDesk && editing === null && !text ? onClose() : take(text))}
      />
      <ButtonRow>
        {editing === null ? (
          <Button grow look="outlined" label={t('Done')} onPress={close} />
        ) : (
          <Button grow look="danger" label={t('Remove')} onPress={() => take('')} />
        )}
        <Button
          grow
          label={editing === null ? t('Next taka') : t('Correct')}
          onPress={() => {
            take(text)
            input.current?.focus()
          }}
        />
      </ButtonRow>
    </Sheet>
  )
}

/** A list of taka lengths, typed fast on a number pad. */
export function TakaField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  unit,
  ...labelling
}: FieldProps<Draft, string[]> & { unit: string }): ReactElement {
  const { value: takas, onChange, error } = useField<string[], Draft>({ form, name }, onChanged)
  const [open, setOpen] = useState(false)
  const text = takas.length
    ? t('{{count}} takas, {{qty}} {{unit}}', {
        count: takas.length,
        qty: formatQty(sum(takas)),
        unit,
      })
    : ''
  return (
    <>
      <Opener
        {...labelling}
        error={error}
        answered
        icon="keypad-outline"
        text={text}
        placeholder={t('Type the lengths')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TakaSheet
          title={labelling.label}
          takas={takas}
          unit={unit}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
