import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionBar from '@/components/common/ActionBar';
import { Button, ButtonRow, Dialog, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTrashActions } from '@/hooks/storage/useTrashActions';
import { useTheme } from '@/hooks/useTheme';

interface TrashActionsProps {
  selectedIds: string[];
  /** Selects everything when nothing is selected, and otherwise clears the selection. */
  onToggleAll(): void;
}

export default function TrashActions({ selectedIds, onToggleAll }: TrashActionsProps) {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const { isBusy, applyAction } = useTrashActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = selectedIds.length;
  const isDisabled = count === 0 || isBusy;

  function deletePermanently(): void {
    setIsConfirming(false);
    void applyAction('deletePermanently', selectedIds);
  }

  return (
    <ActionBar>
      <Button
        variant="text"
        size="small"
        label={formatMessage(count > 0 ? 'common.deselectAll' : 'common.selectAll')}
        onPress={onToggleAll}
        style={styles.selectAll}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={formatMessage('trash.restore')}
          isDisabled={isDisabled}
          onPress={() => void applyAction('restore', selectedIds)}
        />
        <Button
          variant="destructive"
          icon="trash-outline"
          label={formatMessage('trash.deletePermanently')}
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <Text variant="caption" color={colors.mutedText} isCentered>
        {formatMessage('trash.note')}
      </Text>
      {isConfirming && (
        <Dialog
          isDestructive
          icon="warning-outline"
          title={formatMessage('trash.confirmTitle', { count })}
          message={formatMessage('trash.confirmMessage')}
          dismissAction={{ label: formatMessage('common.cancel'), onPress: () => setIsConfirming(false) }}
          confirmAction={{ label: formatMessage('trash.deletePermanently'), onPress: deletePermanently }}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  selectAll: { alignSelf: 'flex-start', margin: -spacing.sm },
});
