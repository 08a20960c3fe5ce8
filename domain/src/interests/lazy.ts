/** Builds a value on first use, so that importing a table costs nothing while the app starts. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
