import { BACKUP_STATES } from './backup';
import { ERROR_STATES } from './errors';
import { ITEM_DETAIL_STATES } from './itemDetail';
import { ITEM_EDITOR_STATES } from './itemEditor';
import { ITEM_LIST_STATES } from './items';
import { LIMIT_STATES } from './limits';
import { QUICK_ADD_STATES } from './quickAdd';
import { REVIEW_STATES } from './review';
import { SETTINGS_STATES } from './settings';
import { SPACE_STATES } from './spaces';
import { SPREADSHEET_STATES } from './spreadsheets';
import { STARTUP_STATES } from './startup';
import { STATS_STATES } from './stats';

/** Every screen, sheet, dialog and state. The screenshots and the accessibility tests cover each. */
export const SCREEN_STATES = [
  ...STARTUP_STATES,
  ...ERROR_STATES,
  ...SPACE_STATES,
  ...ITEM_LIST_STATES,
  ...ITEM_DETAIL_STATES,
  ...ITEM_EDITOR_STATES,
  ...QUICK_ADD_STATES,
  ...REVIEW_STATES,
  ...STATS_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
  ...SPREADSHEET_STATES,
  ...LIMIT_STATES,
];
