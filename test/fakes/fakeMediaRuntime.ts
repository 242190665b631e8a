import type { FakeServices } from './createFakeServices';
import type { FakeVideoPlayer } from './FakeVideoPlayer';

interface FakeMediaRuntime {
  /** The device whose assets the fakes of expo-image and expo-video load. While it is null, every load succeeds. */
  device: FakeServices | null;
  /** Every player created in the current test, oldest first. */
  players: FakeVideoPlayer[];
}

export const fakeMediaRuntime: FakeMediaRuntime = { device: null, players: [] };

export function resetFakeMediaRuntime(): void {
  fakeMediaRuntime.device = null;
  fakeMediaRuntime.players = [];
}
