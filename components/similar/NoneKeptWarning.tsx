import { Banner } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { countMarks, type MarkedMember } from '@/lib/scan/marks';

/** Renders only while all of `members` are marked aside. */
export default function NoneKeptWarning({ members }: { members: MarkedMember[] }) {
  const { formatMessage } = useLocalization();
  if (countMarks(members).keepCount > 0) return null;
  return <Banner tone="warning" icon="warning-outline" message={formatMessage('similar.noneKeptWarning')} />;
}
