import { Platform, View, type ViewProps } from 'react-native';
import { fakeMediaRuntime } from './fakeMediaRuntime';
import { FakeVideoPlayer } from './FakeVideoPlayer';

async function loadSource(uri: string): Promise<void> {
  const { device } = fakeMediaRuntime;
  if (!device) return;
  const asset = device.library.findAccessibleAsset(uri);
  if (asset) await device.cloud.downloadOriginal(asset);
  if (!device.mediaContent.canPlayClip(uri)) throw new Error(`Clip ${uri} cannot be played`);
}

export function createVideoPlayer(uri: string): FakeVideoPlayer {
  const player = new FakeVideoPlayer(uri, Platform.OS === 'android' ? 'android' : 'ios', loadSource(uri));
  fakeMediaRuntime.players.push(player);
  return player;
}

function FakeVideoView({ player, ...props }: ViewProps & { player: FakeVideoPlayer }) {
  if (player.isReleased) throw new Error(`VideoView received the released player of ${player.uri}`);
  return <View {...props} />;
}

export { FakeVideoView as VideoView };
