import type { SqlDatabase } from '../src/database/sqlDatabase';
import { openSqlJsDatabase } from '../test/fakes/sqlJsDatabase';
import { getChoice } from './standInChoices';

const STORAGE_KEY = '/wagter.sqlite';

/** Opens sql.js on the file in the browser's cache storage, and stores it again after each commit. */
export async function openPreviewDatabase(): Promise<SqlDatabase> {
  const storage = await caches.open('wagter-preview');
  const storedBytes = await (await storage.match(STORAGE_KEY))?.arrayBuffer();
  const database = await openSqlJsDatabase(storedBytes && new Uint8Array(storedBytes));
  let lastWrite = Promise.resolve();
  return {
    ...database,
    execSync(sql) {
      if (sql === 'COMMIT' && getChoice('database') === 'failsToWrite') {
        throw new Error('database or disk is full');
      }
      database.execSync(sql);
      if (sql !== 'COMMIT' && sql !== 'VACUUM') return;
      const response = new Response(database.exportBytes().slice());
      lastWrite = lastWrite.then(() => storage.put(STORAGE_KEY, response));
    },
  };
}
