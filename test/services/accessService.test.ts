import './mocks/registerMocks';
import { presentPermissionsPicker } from 'expo-media-library';
import { accessService } from '@/services/accessService';
import { fakeDevice } from './mocks/fakeDevice';

describe('getAccess', () => {
  test.each(['notDetermined', 'denied', 'limited', 'full'] as const)('reports %s access', async (state) => {
    fakeDevice.accessState = state;

    expect(await accessService.getAccess()).toMatchObject({ state });
  });

  test('reports a restriction as denied', async () => {
    fakeDevice.accessState = 'restricted';

    expect(await accessService.getAccess()).toMatchObject({ state: 'denied' });
  });

  test.each([true, false])('reports a denial with canAskAgain %s', async (canAskAgain) => {
    Object.assign(fakeDevice, { accessState: 'denied', canAskAgain });

    expect(await accessService.getAccess()).toEqual({ state: 'denied', canAskAgain });
  });
});

describe('requestAccess', () => {
  test.each(['denied', 'limited', 'full'] as const)('returns the answer "%s"', async (state) => {
    Object.assign(fakeDevice, { accessState: 'notDetermined', accessPromptResult: state });

    expect(await accessService.requestAccess()).toMatchObject({ state });
  });
});

describe('presentSelectionPicker', () => {
  test('opens the picker for photos and videos', async () => {
    await accessService.presentSelectionPicker();

    expect(presentPermissionsPicker).toHaveBeenCalledWith(['photo', 'video']);
  });
});
