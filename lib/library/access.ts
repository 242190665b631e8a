import type { AccessState } from '@/types/media.types';

export function isAccessGranted(state: AccessState | undefined): boolean {
  return state === 'full' || state === 'limited';
}
