/** Folds case and diacritics, so that `темн` matches `Тёмный`. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim();
}

export function splitSearchTerms(text: string): string[] {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean);
}

interface Searchable {
  name: string;
  barcode?: string | null;
}

// Records are immutable, so each is normalized once instead of once per keystroke.
const searchTextCache = new WeakMap<Searchable, string>();

function getSearchText(record: Searchable): string {
  let searchText = searchTextCache.get(record);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${record.name} ${record.barcode ?? ''}`);
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

/** Keeps the records whose name or barcode contains every term of `searchText`. */
export function searchRecords<Item extends Searchable>(
  records: Item[],
  searchText: string,
): Item[] {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return records;
  return records.filter((record) => terms.every((term) => getSearchText(record).includes(term)));
}

export function sortByName<Item extends Searchable>(records: Iterable<Item>): Item[] {
  return Array.from(records, (record) => ({ record, sortKey: getSearchText(record) }))
    .sort(
      (left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey),
    )
    .map(({ record }) => record);
}
