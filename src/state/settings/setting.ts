import { type } from 'arktype';

export interface Setting<Value> {
  readonly key: string;
  /** The default, when nothing is stored or the stored value does not fit the schema. */
  readonly parse: (stored: unknown) => Value;
}

/** Each area of the app declares its own settings. Values are stored as JSON. */
export function defineSetting<Value>(
  key: string,
  schema: { (stored: unknown): unknown; readonly infer: Value },
  fallback: NoInfer<Value>,
): Setting<Value> {
  return {
    key,
    parse: (stored) => {
      const value = schema(stored);
      return value instanceof type.errors ? fallback : (value as Value);
    },
  };
}
