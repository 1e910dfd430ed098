import { printAsync } from 'expo-print';

import { hasErrorCode } from './errorCodes';
import { PAGE_MARGIN_PT } from './pageMargin';

/** iOS rejects with this code when the caregiver closes the dialog. Android resolves. */
const CANCELLATION_CODES = ['ERR_PRINT_INCOMPLETE'];

export async function printHtml(html: string): Promise<void> {
  const margins = {
    top: PAGE_MARGIN_PT,
    right: PAGE_MARGIN_PT,
    bottom: PAGE_MARGIN_PT,
    left: PAGE_MARGIN_PT,
  };
  try {
    await printAsync({ html, margins });
  } catch (error) {
    if (!hasErrorCode(error, CANCELLATION_CODES)) throw error;
  }
}
