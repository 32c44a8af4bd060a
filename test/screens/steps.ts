import { buildBackupFile } from '../backupFiles';
import type { Step } from './screenState';

export function openTab(label: string): Step {
  return app => app.openTab(label);
}

export function pressControl(role: string, name: string | RegExp): Step {
  return app => app.getByRole(role, name).click();
}

export function fillField(label: string | RegExp, text: string): Step {
  return app => app.fillField(label, text);
}

export function chooseFiles(buttonName: string | RegExp, files): Step {
  return app => app.chooseFiles(buttonName, files);
}

export function chooseBackup(documentOverrides = {}): Step {
  return chooseFiles(/^Restore (from )?a backup/, {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(buildBackupFile(documentOverrides)),
  });
}

export function scrollToText(text: string | RegExp): Step {
  return app =>
    app
      .getByText(text)
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export function denyPermissions(app) {
  return app.panel.getByLabel('Deny permissions').check();
}
