import { useNavigation } from '@react-navigation/native';

import type { DatasetCounts } from '@app/db/repositories/datasetRepository';
import type { RootNavigation } from '@app/navigation/routeTypes';
import {
  useLazyGetDatasetCountsQuery,
  useRestoreBackupMutation,
} from '@app/redux/endpoints/backup';

import type { Replacement } from '../components/RestorePreviewSheet';
import { describeCounts } from '../describeCounts';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';

/** `counts` is undefined if the query failed. */
function describeCurrentData(counts: DatasetCounts | undefined): Replacement {
  if (counts?.spaceCount === 0) {
    return {
      title: 'Only your settings and stats',
      consequence: 'There are no spaces or items on this phone.',
      isDestructive: false,
    };
  }
  return {
    title: counts
      ? describeCounts(counts)
      : 'All your spaces, items and photos',
    consequence:
      'Everything in Tuckaway now will be deleted. This can’t be undone.',
    isDestructive: true,
  };
}

/** Restores into the open database. */
export function useRestoreBackup(): RestoreFlow {
  const navigation = useNavigation<RootNavigation>();
  const [getDatasetCounts] = useLazyGetDatasetCountsQuery();
  const [restoreBackup] = useRestoreBackupMutation();
  return useRestoreFlow({
    describeReplacement: async () =>
      describeCurrentData((await getDatasetCounts()).data),
    async commitBackup(options) {
      const { error } = await restoreBackup(options);
      if (!error) {
        // Remounts every tab, whose routes and filters can hold ids that no longer exist.
        navigation.reset({ routes: [{ name: 'Tabs' }] });
      }
      return error;
    },
  });
}
