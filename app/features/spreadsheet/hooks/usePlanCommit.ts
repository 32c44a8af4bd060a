import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { formatCount, pluralize } from '@app/domain/formatting';
import type { ImportPlan } from '@app/domain/spreadsheet/importPlan';
import { useSpaces } from '@app/hooks/useSpaces';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { useImportEntriesMutation } from '@app/redux/endpoints/spreadsheets';
import { getDefaultSpaceColor } from '@app/theme/theme';

type PlanCommit = {
  isCommitting: boolean;
  commitPlan(plan: ImportPlan): Promise<void>;
};

function describeResult({ addedCount, updatedCount }: ImportPlan): string {
  if (addedCount === 0) {
    return `Updated ${pluralize(updatedCount, 'item')}`;
  }
  return updatedCount === 0
    ? `Imported ${pluralize(addedCount, 'item')}`
    : `Added ${pluralize(addedCount, 'item')} and updated ${formatCount(updatedCount)}`;
}

/** Keeps the screen open during the transaction, so that a failure is seen, and opens Items on success. */
export function usePlanCommit(): PlanCommit {
  const navigation = useNavigation<RootNavigation>();
  const spaceCount = useSpaces().length;
  const { showRootToast, showToast } = useOverlays();
  const showWriteError = useWriteErrorToast();
  const [importEntries] = useImportEntriesMutation();
  const [status, setStatus] = useState<'idle' | 'pending' | 'committed'>(
    'idle',
  );

  usePreventRemove(status === 'pending', () => {
    showToast({ message: 'Still importing. This won’t take long.' });
  });

  // In an effect, because the guard is lifted only after a render.
  useEffect(() => {
    if (status === 'committed') {
      // Empty params clear the filters, which could hide the imported items.
      navigation.popTo('Tabs', { screen: 'Items', params: {} });
    }
  }, [status, navigation]);

  async function commitPlan(plan: ImportPlan): Promise<void> {
    setStatus('pending');
    const { error } = await importEntries({
      entries: plan.entries,
      newSpaces: plan.newSpaceNames.map((name, index) => ({
        name,
        colorHex: getDefaultSpaceColor(spaceCount + index),
        icon: 'package-variant-closed',
      })),
    });
    if (error) {
      showWriteError(error);
      setStatus('idle');
    } else {
      showRootToast({ message: describeResult(plan) });
      setStatus('committed');
    }
  }

  return { isCommitting: status !== 'idle', commitPlan };
}
