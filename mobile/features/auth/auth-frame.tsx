import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon'
import { Input } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { t } from '@/lib/i18n'
import { changeServer, serverUrl } from '@/lib/session'
import { useStore } from '@/lib/store'

const address = z.url({ protocol: /^https?$/ })

function ServerChoice(): ReactElement {
  const url = useStore(serverUrl)
  // With no address yet, nothing else on the screen can work.
  const [typed, setTyped] = useState<string | null>(url ? null : '')
  const [error, setError] = useState<string>()
  async function keep(): Promise<void> {
    const result = address.safeParse(typed?.trim().replace(/(\/app)?\/?$/, ''))
    setError(
      result.success ? undefined : t('Enter the whole address, like https://books.example.com.'),
    )
    if (!result.success) return
    setTyped(null)
    void changeServer(result.data)
  }
  return (
    <>
      <Button
        look="link"
        icon="server-outline"
        label={url ? t('Server: {{url}}', { url }) : t('Set the server')}
        onPress={() => setTyped(url)}
      />
      <Sheet open={typed !== null} title={t('Your server')} onClose={() => setTyped(null)}>
        <Input
          autoFocus
          label={t('Server address')}
          hint={t('The server prints it when it starts.')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed ?? ''}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={keep}
        />
        <Button label={t('Use this server')} onPress={keep} />
      </Sheet>
    </>
  )
}

/** The page around the signed-out forms. */
export function AuthFrame({
  title,
  about,
  children,
}: {
  title: string
  about: string
  children: ReactNode
}): ReactElement {
  const brand = (
    <View className="flex-row items-center gap-3">
      <IconTile name="layers" color="primary" />
      <Text size="section" strong>
        {t('Textile ERP')}
      </Text>
    </View>
  )
  return (
    <Screen
      kind="tab"
      title={title}
      heading={brand}
      footer={<ServerChoice />}
      wideFooter
      clearsHomeBar
    >
      <View className="gap-1 pt-4">
        <Text role="heading" size="hero" strong>
          {title}
        </Text>
        <Text color="muted">{about}</Text>
      </View>
      {children}
    </Screen>
  )
}
