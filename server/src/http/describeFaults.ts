const FIELDS_NAMED = 5;

interface FieldFault {
  path: readonly PropertyKey[];
  message?: string;
}

/** One line that names the first few fields at fault. `whole` names a value that is wrong altogether. */
export function describeFaults(faults: readonly FieldFault[], whole: string): string {
  const named = faults.slice(0, FIELDS_NAMED).map(({ path, message }) => `${path.join('.') || whole}: ${message}`);
  if (faults.length > FIELDS_NAMED) named.push(`and ${faults.length - FIELDS_NAMED} more`);
  return named.join('; ');
}
