import { Badge } from '@/components/ui';
import { useLocalization } from '@/contexts';

interface DurationBadgeProps {
  durationSec: number | null;
  size?: 'small' | 'medium';
}

export default function DurationBadge({ durationSec, size }: DurationBadgeProps) {
  const { formatDuration } = useLocalization();
  return <Badge size={size} icon="videocam" label={durationSec === null ? undefined : formatDuration(durationSec)} />;
}
