import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkService } from '@/services/networkService';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

afterEach(() => jest.resetAllMocks());

describe('isOnline', () => {
  test.each([
    [true, true],
    [false, false],
    [undefined, true],
  ])('converts isConnected %s to %s', async (isConnected, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

    expect(await networkService.isOnline()).toBe(expected);
  });
});

describe('subscribeToChanges', () => {
  test('reports each connection state', () => {
    const listener = jest.fn();
    networkService.subscribeToChanges(listener);
    const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];

    emitState({ isConnected: false });
    emitState({ isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
    const unsubscribe = networkService.subscribeToChanges(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
