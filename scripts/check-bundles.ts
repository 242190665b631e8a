/** Checks that each phone bundle contains all of services/ and nothing from dev/ or test/. Run `npm run build` first. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const REQUIRED_DIRECTORY = 'services';
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

/** Returns the paths of the bundle's source files, relative to the project root. */
function readBundledPaths(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')) as { sources: string[] };
      return sourceMap.sources.map((source) => source.replace(/^\//, ''));
    });
}

function findBundleErrors(platform: string): string[] {
  const bundledPaths = readBundledPaths(platform);
  const missingPaths = readdirSync(REQUIRED_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => `${REQUIRED_DIRECTORY}/${fileName}`)
    .filter((requiredPath) => !bundledPaths.includes(requiredPath));
  const forbiddenPaths = bundledPaths.filter((bundledPath) =>
    FORBIDDEN_DIRECTORIES.includes(bundledPath.split('/')[0]),
  );
  return [
    ...missingPaths.map((missingPath) => `The ${platform} bundle lacks ${missingPath}`),
    ...forbiddenPaths.map((forbiddenPath) => `The ${platform} bundle contains ${forbiddenPath}`),
  ];
}

const errors = PLATFORMS.flatMap(findBundleErrors);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Both phone bundles contain services/ and nothing from dev/ or test/.');
}
