import { formatIsoDate } from '@/domain/time';
import type { Runtime } from '@/shared/store/runtime';
import { selectFormatter } from '@/shared/store/selectors';

import type { Report } from '../helpers/report';
import { renderReportCsv } from '../helpers/reportCsv';

/** Returns the name of the saved file, or null if the caregiver cancels the directory picker. */
export async function saveReportCsv(
  { platform, store }: Runtime,
  report: Report,
): Promise<string | null> {
  const directory = await platform.files.pickDirectory();
  if (directory === null) return null;

  // Letters and digits only, so that no patient name can form a path.
  const nameWords = report.patient.name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return directory.createFile({
    baseName: ['carafe', ...nameWords, formatIsoDate(report.now)].join('-'),
    extension: 'csv',
    mimeType: 'text/csv',
    content: renderReportCsv(report, selectFormatter(store.getState())),
  });
}
