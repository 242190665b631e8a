import {
  getPermissionsAsync,
  PermissionStatus,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type MediaTypeFilter,
  type PermissionResponse,
} from 'expo-media-library';
import type { AccessState, LibraryAccess } from '@/types/media.types';
import type { AccessService } from '@/types/services.types';

const IS_WRITE_ONLY = false;
/** Android's default includes audio, whose refusal makes limited access read as no access. */
const MEDIA_TYPES: MediaTypeFilter[] = ['photo', 'video'];

/** Never returns `restricted`: expo-media-library reports an iOS restriction as denied. */
function getAccessState({ accessPrivileges, status }: PermissionResponse): AccessState {
  if (accessPrivileges === 'limited') return 'limited';
  if (status === PermissionStatus.GRANTED) return 'full';
  return status === PermissionStatus.DENIED ? 'denied' : 'notDetermined';
}

function convertPermission(permission: PermissionResponse): LibraryAccess {
  return { state: getAccessState(permission), canAskAgain: permission.canAskAgain };
}

/** Rejects unless access is full or limited. For system calls that do not report missing access themselves. */
export async function assertLibraryAccess(): Promise<void> {
  const { granted, status } = await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES);
  if (!granted) throw new Error(`Library access is required, but the permission status is "${status}"`);
}

export const accessService: AccessService = {
  async getAccess() {
    return convertPermission(await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES));
  },

  async requestAccess() {
    return convertPermission(await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES));
  },

  async presentSelectionPicker() {
    await presentPermissionsPicker(MEDIA_TYPES);
  },
};
