import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';

import { formatIsoDate, formatTimeOfDay } from '@/domain/time';
import type { DateTimePickerProps } from '@/services/platform/types';

import { showDialog } from './dialog';

async function showPicker(props: DateTimePickerProps): Promise<void> {
  const { mode, initialValue, maximumDate, confirmLabel, cancelLabel } = props;
  const title = t(`entry.${mode}`);
  const parts = { date: formatIsoDate(initialValue), time: formatTimeOfDay(initialValue) };
  const input = Object.assign(document.createElement('input'), {
    type: mode,
    value: parts[mode],
    required: true,
    ariaLabel: title,
  });
  // The earliest date that Android's picker offers.
  if (mode === 'date') input.min = '1900-01-01';
  if (maximumDate) input.max = formatIsoDate(maximumDate);

  if (await showDialog({ title, content: input, confirmLabel, cancelLabel })) {
    parts[mode] = input.value;
    props.onConfirm(new Date(`${parts.date}T${parts.time}`));
  } else {
    props.onCancel();
  }
}

/** Like Android's picker, it opens a dialog when it becomes visible and renders nothing itself. */
export function BrowserDateTimePicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => void showPicker(props));
  useEffect(() => {
    if (props.isVisible) openDialog();
  }, [props.isVisible]);
  return null;
}
