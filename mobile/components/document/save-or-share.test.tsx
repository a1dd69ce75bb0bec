import { fireEvent, render, screen } from '@testing-library/react-native'
import { act } from 'react'
import { coded, files, fileSystem, sharing } from '../../testing/device'
import { ConfirmHost } from '../ui/confirm'
import { saveOrShare } from './save-or-share'

test('when file access is denied, the app explains and offers the share sheet', async () => {
  fileSystem.Directory.pickDirectoryAsync.mockRejectedValueOnce(coded('ERR_INVALID_PERMISSION'))
  render(<ConfirmHost />)
  const saving = saveOrShare({ name: 'Stock.csv', mimeType: 'text/csv', data: 'a,b' })
  await screen.findByText(/did not allow access to that folder/, {}, { timeout: 60_000 })
  expect(sharing.shareAsync).not.toHaveBeenCalled()

  fireEvent.press(screen.getByRole('button', { name: 'Share instead' }))
  await act(() => saving)
  expect(files.get(sharing.shareAsync.mock.calls[0][0])).toBe('a,b')
})
