import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import type { Report } from '../helpers/report';
import { renderReportHtml } from '../helpers/reportHtml';
import { saveReportCsv } from '../services/saveReportCsv';

type ExportFormat = 'print' | 'csv';

interface ReportExport {
  pendingFormat: ExportFormat | null;
  errorMessage: string | null;
  /** Set for a CSV only: the system does not report whether anything was printed. */
  savedMessage: string | null;
  exportReport(format: ExportFormat): Promise<void>;
}

export function useReportExport(report: Report): ReportExport {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const action = useAsyncAction();
  const [lastFormat, setLastFormat] = useState<ExportFormat>('print');
  const [fileName, setFileName] = useState<string | null>(null);
  const hasPrintFailed = lastFormat === 'print' && action.error !== null;

  function exportReport(format: ExportFormat): Promise<void> {
    return action.run(async () => {
      setLastFormat(format);
      setFileName(null);
      if (format === 'print') await runtime.platform.printHtml(renderReportHtml(report, formatter));
      else setFileName(await saveReportCsv(runtime, report));
    });
  }

  return {
    pendingFormat: action.isPending ? lastFormat : null,
    errorMessage: hasPrintFailed ? t('errors.printFailed') : action.errorMessage,
    savedMessage: fileName && t('report.saved', { fileName }),
    exportReport,
  };
}
