import { MAX_BACKUP_ITEM_COUNT } from '../backup/backupDocument';
import { MAX_NEW_SPACE_COUNT } from './importLimits';
import type { ImportOptions, ImportPlan, ImportSource } from './importPlan';

export type ImportBlocker =
  | 'missing_name_column'
  | 'too_many_items'
  | 'too_many_spaces'
  | 'missing_space'
  | 'unanswered_question'
  | 'no_changes';

/** Returns why `plan` cannot be imported, or null if it can. */
export function findImportBlocker(
  source: ImportSource,
  options: ImportOptions,
  plan: ImportPlan,
): ImportBlocker | null {
  const hasNameColumn = options.columns.some(({ field }) => field === 'name');
  if (!hasNameColumn && source.storedItems.length === 0) {
    return 'missing_name_column';
  }
  if (
    plan.addedCount > 0 &&
    source.totalItemCount + plan.addedCount > MAX_BACKUP_ITEM_COUNT
  ) {
    return 'too_many_items';
  }
  if (plan.newSpaceNames.length > MAX_NEW_SPACE_COUNT) {
    return 'too_many_spaces';
  }
  if (plan.defaultSpaceItemCount > 0 && options.defaultSpaceName === null) {
    return 'missing_space';
  }
  if (plan.questions.some(({ answer }) => answer === null)) {
    return 'unanswered_question';
  }
  return plan.entries.length === 0 ? 'no_changes' : null;
}
