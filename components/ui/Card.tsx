import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import ScalePressable from './ScalePressable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export default function Card({ onPress, label, style, ...props }: CardProps) {
  const { colors, shadows } = useTheme();
  const cardStyle = [{ backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card }, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <ScalePressable aria-label={label} onPress={() => onPress()} style={cardStyle} {...props} />;
}
