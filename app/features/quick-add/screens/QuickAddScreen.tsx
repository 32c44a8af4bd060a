import type { ReactElement } from 'react';

import { ErrorState } from '@app/components/ErrorState';
import { useSpace } from '@app/hooks/useSpaces';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import { useListDraftsQuery } from '@app/redux/endpoints/drafts';

import { QuickAddHeader } from '../components/QuickAddHeader';
import { QuickAddSteps } from '../components/QuickAddSteps';

export function QuickAddScreen({
  route,
}: RootScreenProps<'QuickAdd'>): ReactElement {
  const { spaceId } = route.params;
  const space = useSpace(spaceId);
  const {
    data: drafts,
    isError,
    refetch,
  } = useListDraftsQuery({ source: 'quick_add', spaceId });

  if (space && drafts) {
    return <QuickAddSteps space={space} initialDrafts={drafts} />;
  }
  return (
    <>
      <QuickAddHeader spaceName={space?.name ?? 'a space'} />
      {isError && (
        <ErrorState title="We couldn’t start Quick Add" onRetry={refetch} />
      )}
    </>
  );
}
