import { updateRows } from '../database/rows';
import { settingsTable } from '../database/tables';
import type { Settings } from '../domain/settings';
import { commitChange } from './commitChange';
import type { AppThunk } from './store';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return commitChange((database) => updateRows(database, settingsTable, {}, changes));
}
