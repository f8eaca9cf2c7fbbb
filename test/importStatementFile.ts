import { detectColumnMap } from '../src/domain/statement/columnDetection';
import { readStatement } from '../src/domain/statement/statementReading';
import { parseStatementTable } from '../src/domain/statement/statementTable';
import { planImport, saveImport, type ImportSummary } from '../src/state/importThunks';
import type { AppStore } from '../src/state/store';

const ignoreProgress = (): void => undefined;

/**
 * Imports a file as a user does who accepts the detected columns. Returns the on-screen message
 * when the file is refused or needs the user's help.
 */
export async function importStatementFile(
  store: AppStore,
  fileName: string,
  bytes: Uint8Array,
): Promise<ImportSummary | { error: string }> {
  const parsed = await parseStatementTable(bytes, ignoreProgress);
  if ('refusal' in parsed) return { error: `${parsed.refusal.message} ${parsed.refusal.detail}` };
  const columnMap = detectColumnMap(parsed.table);
  const reading = await readStatement(parsed.table, columnMap, null, ignoreProgress);
  const plan = await store.dispatch(planImport(reading, ignoreProgress));
  if (!plan) return { error: reading.problem?.message ?? 'The file has no transactions.' };
  return store.dispatch(saveImport(fileName, columnMap, plan, ignoreProgress));
}
