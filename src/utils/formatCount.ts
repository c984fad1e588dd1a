const integerFormat = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a count with its noun, such as "1 photo" or "1,200 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
