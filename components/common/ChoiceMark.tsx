import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { palette, radius } from '@/constants/theme';
import type { Choice } from '@/types/decision.types';

export const CHOICE_ICONS: Record<Choice, IconName> = { keep: 'checkmark', aside: 'file-tray-full' };

interface ChoiceMarkProps {
  choice: Choice;
  size?: number;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** The round mark of a choice. Its icon tells the two apart without colour. */
export default function ChoiceMark({ choice, size = 26, iconSize = 14, style }: ChoiceMarkProps) {
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor: palette[choice] }, style]}>
      <Icon name={CHOICE_ICONS[choice]} size={iconSize} color={palette.navyDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.white,
  },
});
