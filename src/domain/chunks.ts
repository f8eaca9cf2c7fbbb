/**
 * Receives the completed fraction (0 to 1) of a long task. The task awaits the result, so the
 * caller can yield to the UI thread, or throw to abort.
 */
export type ProgressReporter = (completedFraction: number) => Promise<void> | void;

const PROGRESS_CHUNK_SIZE = 1000;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

/** Maps `items` in order and awaits `reportProgress` after each chunk. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  reportProgress: ProgressReporter,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, PROGRESS_CHUNK_SIZE)) {
    chunk.forEach((item) => results.push(mapItem(item, results.length)));
    await reportProgress(results.length / items.length);
  }
  return results;
}
