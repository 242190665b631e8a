import { Dialog } from '@/components/ui';
import { DELETION_BATCH_SIZE } from '@/constants/limits';
import { useLocalization } from '@/contexts';
import type { DeletionDialogState } from '@/hooks/review/useDeletionFlow';
import { getBatchCount } from '@/lib/deletion/deleteInBatches';

interface DeletionDialogProps extends DeletionDialogState {
  onConfirm(): void;
  onDismiss(): void;
}

export default function DeletionDialog({ kind, items, onConfirm, onDismiss }: DeletionDialogProps) {
  const { formatMessage } = useLocalization();

  if (kind === 'batches') {
    return (
      <Dialog
        icon="layers-outline"
        title={formatMessage('deletion.batchesTitle', { count: getBatchCount(items.length) })}
        message={formatMessage('deletion.batchesMessage', { batchSize: DELETION_BATCH_SIZE })}
        dismissAction={{ label: formatMessage('common.cancel'), onPress: onDismiss }}
        confirmAction={{ label: formatMessage('deletion.continue'), onPress: onConfirm }}
      />
    );
  }

  return (
    <Dialog
      icon="alert-circle-outline"
      title={formatMessage('deletion.failedTitle', { count: items.length })}
      message={formatMessage(`deletion.${kind}Message`)}
      dismissAction={{ label: formatMessage('common.close'), onPress: onDismiss }}
      confirmAction={
        kind === 'failed' ? { label: formatMessage('deletion.retrySmaller'), onPress: onConfirm } : undefined
      }
    />
  );
}
