/** The fields of `after` that differ from `before`, so that another phone's changes to the rest survive. */
export function changedFields<Fields extends object>(
  before: NoInfer<Partial<Fields>>,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in after) {
    if (after[name] !== undefined && after[name] !== before[name]) changes[name] = after[name];
  }
  return changes;
}
