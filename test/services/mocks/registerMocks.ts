/** Replaces the native modules with mocks backed by `fakeDevice`. Import it before those modules and any service. */
import { resetFakeDevice } from './fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./expoFileSystem'));
jest.mock('expo-media-library', () => jest.requireActual('./expoMediaLibrary'));
jest.mock('expo-sharing', () => jest.requireActual('./expoSharing'));
jest.mock('@/modules/media-library-extensions', () => jest.requireActual('./mediaLibraryExtensions'));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFakeDevice();
});
