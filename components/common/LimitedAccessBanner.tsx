import { Banner } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useIsAccessLimited } from '@/hooks/storeSelectors';
import { useAccessActions } from '@/hooks/useAccessActions';

/** Renders only under limited access. */
export default function LimitedAccessBanner() {
  const { formatMessage } = useLocalization();
  const { openSettings, manageSelection } = useAccessActions();
  const isAccessLimited = useIsAccessLimited();
  if (!isAccessLimited) return null;
  return (
    <Banner
      icon="images-outline"
      message={formatMessage('limited.banner')}
      actions={[
        { label: formatMessage('common.openSettings'), onPress: openSettings },
        { label: formatMessage('limited.manage'), onPress: manageSelection },
      ]}
    />
  );
}
