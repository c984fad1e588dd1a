type Query = Record<string, string>;

export function normalizeText(text: unknown): string {
  return String(text).trim().split(/\s+/).join(' ').normalize('NFC');
}

/** Search ignores case and accents, and treats a hyphen, bracket, quote or slash as a space. */
export function toSearchKey(text = ''): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mn}/gu, '')
    .replace(/[\p{Pd}()[\]"“”„«»/]/gu, ' ');
}

export function getPage<Item>(items: Item[], { cursor = '0', limit = '50' }: Query) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function isInInterval({ createdAt }: { createdAt: string }, { from, to }: Query): boolean {
  const time = Date.parse(createdAt);
  return (!from || time >= Date.parse(from)) && (!to || time < Date.parse(to));
}

export function compareNewestFirst<Item extends { id: string; createdAt: string }>(
  first: Item,
  second: Item,
): number {
  return (
    Date.parse(second.createdAt) - Date.parse(first.createdAt) || second.id.localeCompare(first.id)
  );
}
