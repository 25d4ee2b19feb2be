const CHUNK_SIZE = 50;

/** Runs `operation` for all `items`, with a bounded number in flight. */
export async function runInChunks<Item>(
  items: Item[],
  operation: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += CHUNK_SIZE) {
    await Promise.all(items.slice(offset, offset + CHUNK_SIZE).map(item => operation(item)));
  }
}
