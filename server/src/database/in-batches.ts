/** Repeats `work`, which returns how many rows it took, until it finds less than a full batch. */
export async function inBatches(size: number, work: () => Promise<number>): Promise<void> {
  if ((await work()) === size) await inBatches(size, work);
}
