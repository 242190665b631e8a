import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { palette, radius } from '@/constants/theme';
import { useTextStyle } from '@/hooks/useTextStyle';
import Icon from './Icon';
import { MAX_FONT_SCALE } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** Adds the chevron of a chip that opens a menu. */
  hasMenu?: boolean;
  onPress(): void;
}

/** A filter chip for the navy header. */
export default function Chip({ label, isSelected, hasMenu = false, onPress }: ChipProps) {
  const textStyle = useTextStyle('labelSmall');
  const color = isSelected ? palette.navyDark : palette.white;
  return (
    <PaperChip
      accessibilityLabel={label}
      selected={isSelected}
      showSelectedCheck={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? palette.gold : palette.whiteOverlay }]}
      textStyle={[textStyle, styles.label, { color }]}
    >
      {label}
      {hasMenu && ' '}
      {hasMenu && <Icon name="chevron-down" size={12} color={color} />}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.pill, borderWidth: 0 },
  // The vertical margins make the chip a 44 pt target.
  label: { marginVertical: 13, marginLeft: 15, marginRight: 15 },
});
