import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => (props) => props.children)
jest.mock('@react-native-community/datetimepicker', () => () => null)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}))

jest.mock('expo-secure-store', () => require('./device').secureStore)
jest.mock('expo-print', () => require('./device').print)
jest.mock('expo-sharing', () => require('./device').sharing)
jest.mock('expo-file-system', () => require('./device').fileSystem)
jest.mock('expo-document-picker', () => require('./device').documentPicker)
