import { StyleSheet, View } from 'react-native';
import { radius, type Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Icon, { type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.54;

interface IconTileProps {
  icon: IconName;
  tint: Tint;
  size?: number;
}

export default function IconTile({ icon, tint, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={size * ICON_SIZE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
