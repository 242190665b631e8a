import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { countMarks, type MarkedMember } from '@/lib/scan/marks';

interface ApplyButtonProps {
  members: MarkedMember[];
  size: 'small' | 'large';
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** States what the marks of `members` will record. */
export default function ApplyButton({ members, ...props }: ApplyButtonProps) {
  const { formatMessage } = useLocalization();
  const { keepCount, asideCount } = countMarks(members);
  if (asideCount === 0) return <Button label={formatMessage('similar.keepAll')} {...props} />;
  if (keepCount === 0) return <Button variant="aside" label={formatMessage('similar.setAllAside')} {...props} />;
  return <Button label={formatMessage('similar.apply', { keepCount, asideCount })} {...props} />;
}
