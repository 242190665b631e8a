import { StyleSheet, View } from 'react-native';
import { Toast } from '@/components/ui';
import { useToastStore } from '@/hooks/storeSelectors';
import { useBottomInset } from '@/hooks/useBottomInset';

export default function ToastHost({ isAboveFooter }: { isAboveFooter: boolean }) {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const bottomInset = useBottomInset();
  if (!toast) return null;

  const { id, ...content } = toast;
  return (
    <View style={[styles.host, { bottom: isAboveFooter ? 0 : bottomInset }]}>
      <Toast key={id} {...content} onDismiss={() => dismissToast(id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
});
