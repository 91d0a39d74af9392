/** The kinds of record that two devices, or a device and the office, may each have made. */
export const ALIAS_KINDS = ['routes', 'priceLevels', 'customers', 'items'] as const;
export type AliasKind = (typeof ALIAS_KINDS)[number];

/** From the later id of a record to the earlier one, which it stands for from then on. */
export type Aliases = ReadonlyMap<string, string>;

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

export function idsIn(value: unknown): string[] {
  return JSON.stringify(value).match(ID) ?? [];
}

/** The value with every alias in it, at any depth, replaced. It is the very same value when it holds none. */
export function withAliasesResolved<Value>(value: Value, aliases: Aliases): Value {
  if (aliases.size === 0) return value;
  const text = JSON.stringify(value);
  const resolved = text.replace(ID, (id) => aliases.get(id) ?? id);
  return resolved === text ? value : (JSON.parse(resolved) as Value);
}
