/** Up to a fifth shorter, so that phones which began to wait together do not ask together. */
export function jittered(delayMs: number): number {
  return delayMs * (1 - Math.random() / 5);
}
