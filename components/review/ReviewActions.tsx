import { StyleSheet, View } from 'react-native';
import ActionBar from '@/components/common/ActionBar';
import { Button, ButtonRow, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization, useServices } from '@/contexts';
import { useReturnToKept } from '@/hooks/review/useReturnToKept';
import { useDeletionStore } from '@/hooks/storeSelectors';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useTheme } from '@/hooks/useTheme';
import type { MediaItem } from '@/types/media.types';

interface ReviewActionsProps {
  selectedItems: MediaItem[];
  onPreview(): void;
  onDelete(items: MediaItem[]): void;
}

export default function ReviewActions({ selectedItems, onPreview, onDelete }: ReviewActionsProps) {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const { platform } = useServices().system;
  const { isNarrow } = useLayoutClass();
  const returnToKept = useReturnToKept();
  const isDeleting = useDeletionStore((state) => state.isDeleting);
  const count = selectedItems.length;
  const favoriteCount = selectedItems.filter((item) => item.isFavorite).length;

  return (
    <ActionBar>
      <View style={styles.notes}>
        <View style={styles.favorites}>
          {favoriteCount > 0 && (
            <>
              <Icon name="heart" size={16} color={colors.mutedText} />
              <Text variant="caption" color={colors.mutedText}>
                {formatMessage('review.favoriteCount', { count: favoriteCount })}
              </Text>
            </>
          )}
        </View>
        <Button
          variant="text"
          size="small"
          icon="eye-outline"
          label={formatMessage('common.preview')}
          isDisabled={isDeleting}
          onPress={onPreview}
        />
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          label={formatMessage('review.return')}
          isDisabled={count === 0 || isDeleting}
          onPress={() => returnToKept(selectedItems)}
        />
        <Button
          variant="destructive"
          icon={isNarrow ? undefined : 'trash-outline'}
          label={formatMessage('review.delete', { count })}
          isDisabled={count === 0}
          isLoading={isDeleting}
          onPress={() => onDelete(selectedItems)}
        />
      </ButtonRow>
      {platform === 'ios' && (
        <Text variant="caption" color={colors.mutedText} isCentered>
          {formatMessage('review.cloudNote')}
        </Text>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    marginEnd: -spacing.sm,
  },
  favorites: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
