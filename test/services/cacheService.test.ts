import './mocks/registerMocks';
import { cacheService } from '@/services/cacheService';
import { CACHE_PATH, fakeDevice, listAppFilePaths } from './mocks/fakeDevice';

const BYTES = Uint8Array.of(1, 2, 3);

test('lists no files in a cache that was never written', async () => {
  expect(await cacheService.listFiles('sizes')).toEqual([]);
});

test('lists the files of the named cache only', async () => {
  await cacheService.writeFile('sizes', 'a.bin', BYTES);
  await cacheService.writeFile('sizes', 'b.bin', BYTES);
  await cacheService.writeFile('image-features', 'c.bin', BYTES);

  expect(await cacheService.listFiles('sizes')).toEqual(['a.bin', 'b.bin']);
});

test('reads the bytes that were last written', async () => {
  await cacheService.writeFile('sizes', 'a.bin', Uint8Array.of(9));
  await cacheService.writeFile('sizes', 'a.bin', BYTES);

  expect(await cacheService.readFile('sizes', 'a.bin')).toEqual(BYTES);
});

test('rejects a read of a missing file', async () => {
  await expect(cacheService.readFile('sizes', 'a.bin')).rejects.toThrow('No such file');
});

test('rejects a write to a full disk', async () => {
  fakeDevice.isDiskFull = true;

  await expect(cacheService.writeFile('sizes', 'a.bin', BYTES)).rejects.toThrow('No space left');
});

test('deletes one file', async () => {
  await cacheService.writeFile('sizes', 'a.bin', BYTES);
  await cacheService.writeFile('sizes', 'b.bin', BYTES);

  await cacheService.deleteFile('sizes', 'a.bin');

  expect(await cacheService.listFiles('sizes')).toEqual(['b.bin']);
});

test('resolves when there is nothing to delete', async () => {
  await expect(cacheService.deleteFile('sizes', 'a.bin')).resolves.toBeUndefined();
  await expect(cacheService.deleteAllFiles()).resolves.toBeUndefined();
});

test('deletes every cache but no other file in the cache directory', async () => {
  const otherFilePath = `${CACHE_PATH}/other.jpg`;
  fakeDevice.files.set(otherFilePath, BYTES);
  await cacheService.writeFile('sizes', 'a.bin', BYTES);
  await cacheService.writeFile('image-features', 'b.bin', BYTES);

  await cacheService.deleteAllFiles();

  expect(listAppFilePaths()).toEqual([otherFilePath]);
});
