import type { ImageContentFit, ImageSource } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { View, type ViewProps } from 'react-native';
import { fakeMediaRuntime } from './fakeMediaRuntime';

interface FakeImageProps extends ViewProps {
  source: ImageSource;
  contentFit?: ImageContentFit;
  onLoad?(): void;
  onError?(): void;
}

/**
 * Like expo-image on iOS, it fires no event when a cloud load fails. An uncropped image downloads the original; a
 * cropped one is a small preview, which needs only a connection.
 */
function FakeImage(props: FakeImageProps) {
  const { uri } = props.source;
  const isFullSize = props.contentFit === 'contain';
  const reportResult = useEffectEvent((isReadable: boolean) => (isReadable ? props.onLoad?.() : props.onError?.()));

  useEffect(() => {
    if (uri === undefined) return;
    const { device } = fakeMediaRuntime;
    const asset = device?.library.findAccessibleAsset(uri);
    if (!device || !asset) return reportResult(!device);
    if (!isFullSize) {
      if (device.cloud.hasLocalOriginal(asset) || device.cloud.isReachable) reportResult(asset.isReadable);
      return;
    }

    let isMounted = true;
    void Promise.allSettled([device.cloud.downloadOriginal(asset)]).then(([download]) => {
      if (isMounted && download.status === 'fulfilled') reportResult(asset.isReadable);
    });
    return () => {
      isMounted = false;
    };
  }, [uri, isFullSize]);

  return <View {...props} />;
}

export { FakeImage as Image };
