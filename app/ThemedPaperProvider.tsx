import { useMemo, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { Icon, type IconName } from '@/components/ui';
import { palette, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** Replaces each Material colour that the Paper components in `components/ui/` read. */
function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { raisedCard } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.activeTab,
      secondaryContainer: colors.blueTint,
      onSecondaryContainer: colors.text,
      background: colors.screen,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.progressTrack,
      onSurfaceVariant: colors.mutedText,
      outline: colors.border,
      backdrop: palette.backdrop,
      elevation: {
        level0: palette.transparent,
        level1: raisedCard,
        level2: raisedCard,
        level3: raisedCard,
        level4: raisedCard,
        level5: raisedCard,
      },
    },
  };
}

export default function ThemedPaperProvider({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
