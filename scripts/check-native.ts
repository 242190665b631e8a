/**
 * Checks the local Expo module without Xcode or the Android SDK: its Swift and Kotlin parse, and both platforms
 * autolink it. Types and API names are not checked. Needs `ktlint` on PATH.
 */
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const MODULE_DIRECTORY = 'modules/media-library-extensions';
const MODULE_CLASS_NAMES = {
  apple: 'MediaLibraryExtensionsModule',
  android: 'app.rollsift.medialibraryextensions.MediaLibraryExtensionsModule',
};

function listSourcePaths(directoryName: string, extension: string): string[] {
  const directory = path.join(MODULE_DIRECTORY, directoryName);
  const sourcePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => path.join(directory, relativePath));
  if (sourcePaths.length === 0) throw new Error(`${directory} contains no ${extension} file`);
  return sourcePaths;
}

/** The parser marks unexpected text as an ERROR node, and a missing token as a leaf without text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function findSwiftErrors(): string[] {
  registerDynamicLanguage({ swift });
  return listSourcePaths('ios', '.swift').flatMap((sourcePath) => {
    const rootNode = parse('swift', readFileSync(sourcePath, 'utf8')).root();
    return findInvalidNodes(rootNode).map((node) => `${sourcePath}:${node.range().start.line + 1}: syntax error`);
  });
}

function findKotlinErrors(): string[] {
  const { error, status } = spawnSync('ktlint', listSourcePaths('android/src', '.kt'), { stdio: 'inherit' });
  if (error) return [`ktlint could not be run from PATH: ${error.message}`];
  return status === 0 ? [] : [`ktlint exited with status ${status}`];
}

function findAutolinkingErrors(): string[] {
  return Object.entries(MODULE_CLASS_NAMES).flatMap(([platform, className]) => {
    const commandArguments = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
    const output = execFileSync(process.execPath, commandArguments, { encoding: 'utf8' });
    return output.includes(`"${className}"`) ? [] : [`${className} is not autolinked for platform "${platform}"`];
  });
}

const errors = [...findSwiftErrors(), ...findKotlinErrors(), ...findAutolinkingErrors()];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The Swift and Kotlin sources parse, and both platforms autolink the module.');
}
