import { t } from 'i18next';

type OptionalText = string | null | undefined;

/** Joins the non-empty parts for display. */
export function joinWithDots(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts for an accessibility label. */
export function joinWithCommas(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns "A, B and C". Hermes has no list formatter in Intl. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  return t('common.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}
