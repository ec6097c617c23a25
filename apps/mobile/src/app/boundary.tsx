import { QueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Mishap } from './mishap';

/** Keeps an unexpected error to the part that it happened in, with a way back. */
export function Boundary({ children, onLeave }: { children: ReactNode; onLeave?(): void }): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary onReset={reset} fallbackRender={(props) => <Mishap {...props} onLeave={onLeave} />}>
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
