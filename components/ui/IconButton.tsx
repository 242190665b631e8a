import { StyleSheet } from 'react-native';
import { layout, palette, radius } from '@/constants/theme';
import Icon, { type IconName } from './Icon';
import ScalePressable, { type ScalePressableProps } from './ScalePressable';

interface IconButtonProps extends ScalePressableProps {
  icon: IconName;
  label: string;
  color?: string;
}

/** A round button for navy and black surfaces. */
export default function IconButton({ icon, label, color = palette.white, style, ...props }: IconButtonProps) {
  return (
    <ScalePressable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.whiteOverlay,
  },
});
