import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/components/ui';
import { APP_NAME } from '@/constants/app';
import { useLocalization } from '@/contexts';
import { logError } from '@/utils/logger';
import StackHeader from './StackHeader';
import TabHeader from './TabHeader';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { formatMessage } = useLocalization();
  const Header = useContext(NavigationContext)?.canGoBack() ? StackHeader : TabHeader;
  return (
    <>
      <Header title={APP_NAME} />
      <EmptyState
        icon="alert-circle-outline"
        title={formatMessage('errors.crashTitle')}
        message={formatMessage('errors.crashMessage')}
        action={{ label: formatMessage('common.retry'), onPress: resetErrorBoundary }}
      />
    </>
  );
}

/** Confines a render error to one screen. */
export default function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={(error) => logError('Rendering a screen failed', error)}>
      {children}
    </ErrorBoundary>
  );
}
