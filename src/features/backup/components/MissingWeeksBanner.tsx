import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';
import { useFormatter } from '@/shared/hooks/useStoreState';

import type { BackupPatient } from '../helpers/backupFormat';

interface MissingWeeksBannerProps {
  patients: BackupPatient[];
}

/** Lists the weeks that a backup lacks. Empty if it is complete. */
export function MissingWeeksBanner({ patients }: MissingWeeksBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lines = patients.flatMap(({ patient, missingWeekStarts }) => {
    const [firstWeekStart] = missingWeekStarts;
    if (firstWeekStart === undefined) return [];
    const date = formatter.formatDate(parseISO(firstWeekStart), 'monthDayYear');
    return t('backup.gap', { name: patient.name, count: missingWeekStarts.length, date });
  });
  if (lines.length === 0) return null;
  return <Banner message={[t('backup.gaps'), ...lines].join('\n')} />;
}
