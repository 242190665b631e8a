import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward|undo)|^open-/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

function Icon({ name, size = 20, color }: IconProps) {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} style={isMirrored && styles.mirrored} />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default memo(Icon);
