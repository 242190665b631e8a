import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { MediaLibraryExtensions } from './mocks/mediaLibraryExtensions';

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/media-library-extensions');
const SWIFT_DEFINITION_PATH = 'ios/MediaLibraryExtensionsModule.swift';
const KOTLIN_DEFINITION_PATH =
  'android/src/main/java/app/rollsift/medialibraryextensions/MediaLibraryExtensionsModule.kt';

// The mock implements the TypeScript declarations, so its keys are the declared function names.
test('defines in native code exactly the functions that TypeScript declares for the platform', () => {
  const definitionPath = Platform.OS === 'ios' ? SWIFT_DEFINITION_PATH : KOTLIN_DEFINITION_PATH;
  const source = readFileSync(path.join(MODULE_DIRECTORY, definitionPath), 'utf8');

  const functionNames = [...source.matchAll(/Function\("(\w+)"\)/g)].map(([, name]) => name);

  expect(functionNames.sort()).toEqual(Object.keys(MediaLibraryExtensions).sort());
});
