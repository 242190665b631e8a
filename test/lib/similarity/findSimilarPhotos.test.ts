import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getSamplePath } from './analyzeImages';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

function runCommand(manifest: unknown) {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'find-similar-photos-'));
  try {
    const manifestPath = path.join(temporaryDirectory, 'manifest.json');
    writeFileSync(manifestPath, JSON.stringify(manifest));
    const nodeArguments = ['--import', 'tsx', 'scripts/find-similar-photos.ts', manifestPath];
    return spawnSync(process.execPath, nodeArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function createManifest(paths: string[]) {
  return paths.map((filePath, index) => ({ path: filePath, creationTime: index * 3000 }));
}

describe('find-similar-photos', () => {
  const [sharpPath, blurredPath, unrelatedPath] = ['dogs', 'dogs-retake-3', 'stream'].map(getSamplePath);

  test('prints the groups and the blurry photos', () => {
    const { stdout } = runCommand(createManifest([sharpPath, blurredPath, unrelatedPath]));

    expect(JSON.parse(stdout)).toEqual({
      groups: [{ paths: [blurredPath, sharpPath], bestShotPath: sharpPath }],
      blurryPaths: [blurredPath],
    });
  });

  test('skips and counts files that are missing or cannot be decoded', () => {
    const { stdout, stderr } = runCommand(createManifest([blurredPath, 'missing.jpg', 'package.json']));

    expect(stderr).toContain('Skipped 2 of 3 files');
    expect(JSON.parse(stdout)).toEqual({ groups: [], blurryPaths: [blurredPath] });
  });

  test('fails and names the invalid field of a manifest', () => {
    const { status, stderr } = runCommand([{ path: sharpPath, creationTime: 'yesterday' }]);

    expect(status).toBe(1);
    expect(stderr).toContain('creationTime');
  });
});
