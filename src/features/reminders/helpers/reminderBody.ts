import { t } from 'i18next';

import { formatList } from '@/i18n/listText';

const MAX_LISTED_ITEM_COUNT = 3;

/** Returns, for example, "Time to offer Rosa, Walter and 10 others a sip". */
export function formatReminderBody(names: string[]): string {
  if (names.length <= MAX_LISTED_ITEM_COUNT)
    return t('reminders.body', { name: formatList(names) });

  const listedNames = names.slice(0, MAX_LISTED_ITEM_COUNT - 1);
  const others = t('reminders.otherCount', { count: names.length - listedNames.length });
  return t('reminders.body', { name: formatList([...listedNames, others]) });
}
