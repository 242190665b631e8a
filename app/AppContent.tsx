import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import TabHeader from '@/components/common/TabHeader';
import { EmptyState } from '@/components/ui';
import { APP_NAME } from '@/constants/app';
import { useLocalization, useStores } from '@/contexts';
import { useAccessStore, usePersistenceStore, usePreferencesStore } from '@/hooks/storeSelectors';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';
import { loadStoredData } from '@/stores/loadStoredData';
import RootNavigator from './RootNavigator';

function LaunchError(props: ComponentProps<typeof EmptyState>) {
  return (
    <>
      <TabHeader title={APP_NAME} />
      <EmptyState {...props} />
    </>
  );
}

/** Shows the navigator, or the error that prevents a launch. The splash screen stays until one of them is ready. */
export default function AppContent() {
  const stores = useStores();
  const { formatMessage } = useLocalization();
  const hasFonts = useBundledFonts();
  const hasReadFailed = usePersistenceStore((state) => state.hasReadFailed);
  const preferencesStatus = usePreferencesStore((state) => state.status);
  const isAccessKnown = useAccessStore((state) => state.access !== null);
  const hasAccessFailed = useAccessStore((state) => state.hasFailed);

  useToastLifecycle();

  const isReady = hasFonts && (preferencesStatus !== 'loading' || hasReadFailed) && (isAccessKnown || hasAccessFailed);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (preferencesStatus === 'unsupported') {
    return (
      <LaunchError
        icon="arrow-up-circle-outline"
        title={formatMessage('errors.updateTitle')}
        message={formatMessage('errors.updateMessage')}
      />
    );
  }
  if (hasReadFailed || !isAccessKnown) {
    const retryLaunch = () =>
      void (hasReadFailed ? loadStoredData(stores) : stores.accessStore.getState().refreshAccess());
    return (
      <LaunchError
        icon="alert-circle-outline"
        title={formatMessage(hasReadFailed ? 'errors.readTitle' : 'errors.accessTitle')}
        message={formatMessage('errors.readMessage')}
        action={{ label: formatMessage('common.retry'), onPress: retryLaunch }}
      />
    );
  }
  return <RootNavigator />;
}
