import { useDeferredValue, useMemo, useState } from 'react';

import { matchColumns } from '@app/domain/spreadsheet/columns';
import {
  findImportBlocker,
  type ImportBlocker,
} from '@app/domain/spreadsheet/importBlocker';
import {
  type ImportOptions,
  type ImportPlan,
  type ImportSource,
  planImport,
} from '@app/domain/spreadsheet/importPlan';
import { useToday } from '@app/hooks/useToday';

type ImportPlanState = {
  options: ImportOptions;
  plan: ImportPlan;
  blocker: ImportBlocker | null;
  /** `plan` and `blocker` do not reflect `options` yet. */
  isStale: boolean;
  updateOptions(patch: Partial<ImportOptions>): void;
};

export function useImportPlan(source: ImportSource): ImportPlanState {
  const today = useToday();
  const [options, setOptions] = useState<ImportOptions>(() => ({
    columns: matchColumns(source.table.headers),
    formatAnswers: {},
    defaultSpaceName: null,
  }));
  // A choice renders first, because planning a large file takes seconds.
  const plannedOptions = useDeferredValue(options);
  const plan = useMemo(
    () => planImport(source, plannedOptions, today),
    [source, plannedOptions, today],
  );
  return {
    options,
    plan,
    blocker: findImportBlocker(source, plannedOptions, plan),
    isStale: plannedOptions !== options,
    updateOptions: patch => setOptions(current => ({ ...current, ...patch })),
  };
}
