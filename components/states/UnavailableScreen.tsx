import type { ReactNode } from 'react';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { isMissingResource } from '@/domain/apiError';

import { FailedState } from './FailedState';
import { MessageState, type MessageStateProps } from './MessageState';
import type { QueryStatus } from './QueryContent';

interface UnavailableScreenProps {
  query: QueryStatus;
  /** Shown instead of Retry when the server does not have the resource. */
  notFoundState: MessageStateProps;
}

/** Replaces a detail screen whose resource did not load. */
export function UnavailableScreen({ query, notFoundState }: UnavailableScreenProps): ReactNode {
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
        {isMissingResource(query.error) ? (
          <MessageState {...notFoundState} />
        ) : (
          <FailedState error={query.error} onRetry={() => void query.refetch()} />
        )}
      </ScrollContent>
    </Screen>
  );
}
