import { WRITE_RETRY_DELAY_MS } from '@/constants/limits';
import { PersistentStorage } from '@/lib/persistence/PersistentStorage';
import { FakeKeyValueService } from '@/test/fakes/FakeKeyValueService';

function createStorage() {
  const keyValue = new FakeKeyValueService('ios');
  const onWriteSettled = jest.fn<void, [hasFailed: boolean]>();
  const storage = new PersistentStorage(keyValue, onWriteSettled);

  async function scheduleWrite(key: string, value: string): Promise<void> {
    storage.scheduleWrites([[key, () => value]]);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { keyValue, storage, onWriteSettled, scheduleWrite };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('writes', () => {
  test('changes made during a write are coalesced into one further write', async () => {
    const { keyValue, storage, scheduleWrite } = createStorage();
    const writeHold = keyValue.calls.setValues.hold();
    for (const value of ['1', '2', '3']) await scheduleWrite('a', value);

    writeHold.release();
    await storage.flushWrites();

    expect(keyValue.writtenEntries.map(([, value]) => value)).toEqual(['1', '3']);
  });

  test('a failed write is retried until it succeeds', async () => {
    const { keyValue, onWriteSettled, scheduleWrite } = createStorage();
    keyValue.calls.setValues.failOnce();
    keyValue.calls.setValues.failOnce();

    await scheduleWrite('a', '1');
    await jest.advanceTimersByTimeAsync(10 * WRITE_RETRY_DELAY_MS);

    expect(onWriteSettled.mock.calls).toEqual([[true], [true], [false]]);
    expect(keyValue.values.get('a')).toBe('1');
  });

  test('a retry does not replace a newer value of its key', async () => {
    const { keyValue, scheduleWrite } = createStorage();
    const writeHold = keyValue.calls.setValues.hold();
    await scheduleWrite('a', 'old');
    await scheduleWrite('a', 'new');

    writeHold.reject();
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(keyValue.writtenEntries).toEqual([['a', 'new']]);
  });

  test('the next write includes the keys of a failed one', async () => {
    const { keyValue, scheduleWrite } = createStorage();
    keyValue.calls.setValues.failOnce();
    await scheduleWrite('a', '1');

    await scheduleWrite('b', '2');

    expect(Object.fromEntries(keyValue.values)).toEqual({ a: '1', b: '2' });
  });
});

describe('a failed read', () => {
  test('also fails when the key then reads as null', async () => {
    const { keyValue, storage } = createStorage();
    keyValue.values.set('a', '1');
    keyValue.failReads();

    await expect(storage.readValue('a')).rejects.toThrow('cannot be read');
    await expect(storage.readValue('a')).rejects.toThrow('null after a failed read');
  });

  test('blocks writes to every key until the key has been read', async () => {
    const { keyValue, storage, scheduleWrite } = createStorage();
    keyValue.values.set('a', '1');
    keyValue.calls.getValue.failOnce();
    await expect(storage.readValue('a')).rejects.toThrow();

    await scheduleWrite('b', '2');
    expect(keyValue.writtenEntries).toEqual([]);

    await storage.readValue('a');
    await storage.flushWrites();
    expect(keyValue.writtenEntries).toEqual([['b', '2']]);
  });

  test('blocks a write that was scheduled before the failure was reported', async () => {
    const { keyValue, storage, scheduleWrite } = createStorage();
    const readHold = keyValue.calls.getValue.hold();
    const read = storage.readValue('a');

    await scheduleWrite('b', '2');
    readHold.reject();
    await expect(read).rejects.toThrow();
    await storage.flushWrites();

    expect(keyValue.writtenEntries).toEqual([]);
  });
});
