/** Hermes provides this global, but React Native's types do not declare it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function countUtf8Bytes(text: string): number {
  return encodeUtf8(text).length;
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
