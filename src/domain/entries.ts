import type { Entry } from './schemas';

export function isDeclined(entry: Entry): boolean {
  return entry.amountMl === 0;
}

export function countDrinks(entries: Entry[]): { drinkCount: number; declinedCount: number } {
  const declinedCount = entries.filter(isDeclined).length;
  return { drinkCount: entries.length - declinedCount, declinedCount };
}

/** Sums the amounts taken. Every total in the app, on screen or exported, comes from here. */
export function calculateTotalMl(entries: Entry[]): number {
  return entries.reduce((totalMl, entry) => totalMl + entry.amountMl, 0);
}

/** Pairs each entry with the total of the entries up to and including it. */
export function addRunningTotals(entries: Entry[]): { entry: Entry; runningTotalMl: number }[] {
  return entries.map((entry, index) => ({
    entry,
    runningTotalMl: calculateTotalMl(entries.slice(0, index + 1)),
  }));
}

/** Sorts by instant, because loggedAt strings with different offsets do not sort as text. */
export function sortOldestFirst(entries: Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, loggedAtMs: Date.parse(entry.loggedAt) }))
    .sort((first, second) => first.loggedAtMs - second.loggedAtMs)
    .map(({ entry }) => entry);
}

export function sortNewestFirst(entries: Entry[]): Entry[] {
  return sortOldestFirst(entries).reverse();
}
