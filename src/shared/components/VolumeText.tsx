import type { ReactElement } from 'react';
import { formatAmountSuffix } from '@/i18n/entryText';

import { useFormatter } from '../hooks/useStoreState';
import { AppText } from '../primitives/AppText';

interface VolumeTextProps {
  amountMl: number;
  offeredMl?: number | null;
  preset?: 'bodyStrong' | 'figure';
}

/** An emphasized amount followed by its unit: "120 ml", or "120 of 240 ml" with offeredMl. */
export function VolumeText({
  amountMl,
  offeredMl = null,
  preset = 'bodyStrong',
}: VolumeTextProps): ReactElement {
  const formatter = useFormatter();
  return (
    <AppText preset={preset}>
      {formatter.formatAmount(amountMl)}
      <AppText preset={preset === 'figure' ? 'body' : 'secondary'} color="muted" isInline>
        {` ${formatAmountSuffix(offeredMl, formatter)}`}
      </AppText>
    </AppText>
  );
}
