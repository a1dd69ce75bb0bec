import { fireEvent, render, screen } from '@testing-library/react-native'
import { act } from 'react'
import { coded, files, fileSystem, sharing } from '../../testing/device'
import { ConfirmHost } from '../ui/confirm'
import { saveOrShare } from './save-or-share'

const FILE = { name: 'Stock.csv', mimeType: 'text/csv', data: 'a,b' }
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 60_000 }))

async function started() {
  let done
  await act(async () => void (done = saveOrShare(FILE)))
  return { done }
}

beforeEach(() => jest.clearAllMocks())

test('a file can be shared without going through the folder picker', async () => {
  render(<ConfirmHost />)
  const saving = await started()
  await press('Share file')
  await act(() => saving.done)
  expect(files.get(sharing.shareAsync.mock.calls[0][0])).toBe('a,b')
  expect(fileSystem.Directory.pickDirectoryAsync).not.toHaveBeenCalled()
})

test('when file access is denied, the app explains and offers the share sheet', async () => {
  fileSystem.Directory.pickDirectoryAsync.mockRejectedValueOnce(coded('ERR_INVALID_PERMISSION'))
  render(<ConfirmHost />)
  const saving = await started()
  await press('Save file')
  await screen.findByText(/did not allow access to that folder/, {}, { timeout: 60_000 })
  expect(sharing.shareAsync).not.toHaveBeenCalled()

  await press('Share instead')
  await act(() => saving.done)
  expect(files.get(sharing.shareAsync.mock.calls[0][0])).toBe('a,b')
})
