import fc from 'fast-check';

export const FUZZ_PARAMETERS = { seed: 20_270_115, numRuns: 300 };

type JsonContainer = Record<string, unknown>;

/** Generates random bytes, a proper prefix of `bytes`, or `bytes` with one bit flipped. */
export function corruptBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const byteIndex = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    byteIndex.map((length) => bytes.slice(0, length)),
    fc
      .tuple(byteIndex, fc.nat(7))
      .map(([index, bit]) => bytes.with(index, bytes[index]! ^ (1 << bit))),
  );
}

/** Returns every field and array element of `value`, at any depth. */
function listFields(value: unknown): { parent: JsonContainer; key: string }[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [
    { parent: value as JsonContainer, key },
    ...listFields(field),
  ]);
}

/** Generates a copy of `value` with one field removed, replaced or renamed. */
export function alterJson<T>(value: T): fc.Arbitrary<T> {
  const change = fc.oneof(
    fc.constant({}),
    fc.record({ newValue: fc.jsonValue({ maxDepth: 2 }) }),
    fc.record({ newKey: fc.constantFrom('__proto__', 'constructor', 'isDeleted', '0', '') }),
  );
  return fc.tuple(fc.nat(listFields(value).length - 1), change).map(([index, fieldChange]) => {
    const copy: T = JSON.parse(JSON.stringify(value));
    const { parent, key } = listFields(copy)[index]!;
    const oldValue = parent[key];
    delete parent[key];
    if ('newValue' in fieldChange) parent[key] = fieldChange.newValue;
    if ('newKey' in fieldChange) {
      // An assignment to "__proto__" would create no field.
      Object.defineProperty(parent, fieldChange.newKey, { value: oldValue, enumerable: true });
    }
    return copy;
  });
}

export function nestArrays(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}
