import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { resolveColor, type ColorName } from '../theme/resolveColor';
import { usePalette } from '../theme/usePalette';

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = 'muted' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={resolveColor(usePalette(), color)} />
  );
}
