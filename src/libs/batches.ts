const BATCH_SIZE = 250;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Processes `items` in order, and lets the interface respond between two batches. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  batchSize: number = BATCH_SIZE,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    await processBatch(items.slice(offset, offset + batchSize));
  }
}
