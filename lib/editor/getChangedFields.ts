/** Returns the fields of `values` that differ from `baseValues`. Values are JSON data. */
export function getChangedFields<Values extends object>(
  baseValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(baseValues[field])) {
      changes[field] = values[field];
    }
  }
  return changes;
}
