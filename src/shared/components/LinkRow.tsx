import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { joinWithCommas } from '@/i18n/listText';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Row, type RowProps } from './Row';

interface LinkRowProps extends Omit<RowProps, 'control' | 'trailing'> {
  href: Href;
}

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  const label = joinWithCommas([rowProps.label, rowProps.valueText, rowProps.description]);
  return (
    <Touchable label={label} onPress={() => router.navigate(href)}>
      <Row {...rowProps} trailing={<Icon glyph="chevron-forward" size={18} color="muted" />} />
    </Touchable>
  );
}
