import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import ToastHost from './ToastHost';
import WriteFailureBanner from './WriteFailureBanner';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Toasts appear above it. It pads itself for the bottom inset. */
  footer?: ReactNode;
  backgroundColor?: string;
  testID?: string;
}

/** The frame of every screen. The focused one shows the toast and the failed-write banner. */
export default function Screen({ header, children, footer, backgroundColor, testID }: ScreenProps) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View testID={testID} style={[styles.fill, { backgroundColor: backgroundColor ?? colors.screen }]}>
      {header}
      {isFocused && <WriteFailureBanner />}
      <View style={styles.fill}>
        {children}
        {isFocused && <ToastHost isAboveFooter={Boolean(footer)} />}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
