import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useItemShare } from '@/hooks/media/useItemShare';
import type { MediaItem } from '@/types/media.types';

export default function ShareButton({ item }: { item: MediaItem }) {
  const { formatMessage } = useLocalization();
  const { isSharing, startShare } = useItemShare(item);
  return (
    <View>
      <IconButton
        icon="share-outline"
        label={formatMessage('media.share')}
        color={isSharing ? palette.transparent : palette.white}
        aria-busy={isSharing}
        disabled={isSharing}
        onPress={() => void startShare()}
      />
      {isSharing && (
        <ActivityIndicator
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          color={palette.white}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
