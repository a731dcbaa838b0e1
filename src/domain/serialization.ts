export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns undefined, which no JSON text denotes, when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `value` when it is a JSON object, else an object with no fields. */
export function getJsonFields(value: unknown): Record<string, unknown> {
  return isJsonObject(value) ? value : {};
}
