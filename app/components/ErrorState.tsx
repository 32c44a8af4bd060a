import type { PropsWithChildren, ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';
import { ScreenScrollView } from './ScreenScrollView';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  onRetry(): void;
}>;

/** Fills a screen whose content failed to load. */
export function ErrorState({
  title,
  message = 'Nothing has been deleted.',
  onRetry,
  children,
}: Props): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconCircle icon="archive-alert" isWarning />}
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      >
        {children}
      </EmptyState>
    </ScreenScrollView>
  );
}
