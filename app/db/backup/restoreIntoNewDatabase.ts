import {
  closeDataContext,
  type DataServices,
  openDataContext,
} from '../DataContext';
import {
  beginQuarantine,
  commitQuarantine,
  rollBackQuarantine,
} from './quarantine';
import { restoreBackup, type RestoreOptions } from './restoreBackup';

/**
 * Restores when the database cannot be opened. The old database and its photos
 * are quarantined, never deleted. After a kill, startup rolls the quarantine back.
 */
export async function restoreIntoNewDatabase(
  services: DataServices,
  options: RestoreOptions,
): Promise<void> {
  const { fileStorage, crashReporter } = services;
  // The rollback of an earlier attempt can have failed too.
  await rollBackQuarantine(fileStorage);
  try {
    await beginQuarantine(fileStorage);
    const context = await openDataContext(services);
    await restoreBackup(context, options).finally(() =>
      closeDataContext(context),
    );
    await commitQuarantine(fileStorage);
  } catch (error) {
    await rollBackQuarantine(fileStorage).catch(crashReporter.captureException);
    throw error;
  }
}
