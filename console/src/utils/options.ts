export function createOptions<Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): { value: Value; label: string }[] {
  return values.map(value => ({ value, label: getLabel(value) }));
}
