import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { isDamage, isStorageFull } from '../../domain/storageFaults';
import { logFailure } from '../../log/log';
import { RecoveryScreen } from './RecoveryScreen';

/** Trying again starts the screens afresh at Home, on the same open database. */
export function CrashBoundary({ rescue, children }: { rescue: ReactNode; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      onError={(error) => logFailure('draw a screen', error)}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <RecoveryScreen
          problem={isDamage(error) ? 'damaged' : isStorageFull(error) ? 'storageFull' : 'crash'}
          onRetry={resetErrorBoundary}
        >
          {rescue}
        </RecoveryScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
