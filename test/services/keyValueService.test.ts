import './mocks/registerMocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueService } from '@/services/keyValueService';

afterEach(() => AsyncStorage.clear());

test('returns null for a key that was never written', async () => {
  expect(await keyValueService.getValue('a')).toBeNull();
});

test('reads back each written entry', async () => {
  await keyValueService.setValues(Object.entries({ a: '1', b: '2' }));

  expect(await keyValueService.getValue('a')).toBe('1');
  expect(await keyValueService.getValue('b')).toBe('2');
});

test('does not pass an empty list to AsyncStorage', async () => {
  await keyValueService.setValues([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('rejects a failed read instead of returning null', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Input/output error'));

  await expect(keyValueService.getValue('a')).rejects.toThrow('Input/output error');
});

test('rejects a failed write', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(keyValueService.setValues([['a', '1']])).rejects.toThrow('SQLITE_FULL');
});
