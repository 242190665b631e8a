import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Draws library media over its parent. Every such image uses it, so that none is written to a disk cache. */
export default function MediaImage(props: Omit<ImageProps, 'cachePolicy'>) {
  return (
    <Image
      accessible={false}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      {...props}
      cachePolicy="memory"
    />
  );
}
