import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

interface MediaImageProps extends ImageProps {
  cachePolicy?: 'memory' | 'none';
}

/** Draws library media over its parent. Every such image uses it, so that none is written to a disk cache. */
export default function MediaImage({ cachePolicy = 'memory', ...props }: MediaImageProps) {
  return (
    <Image
      accessible={false}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      cachePolicy={cachePolicy}
      {...props}
    />
  );
}
