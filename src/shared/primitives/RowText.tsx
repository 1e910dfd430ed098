import type { ComponentProps, ReactElement } from 'react';

import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';

const MIN_READABLE_WIDTH = 120;

/** Text in a wrapping row. It wraps beside the next item, until it would become too narrow. */
export function RowText(props: Omit<ComponentProps<typeof AppText>, 'style'>): ReactElement {
  const flexBasis = MIN_READABLE_WIDTH * useFontScale();
  // No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
  return <AppText style={{ flexGrow: 1, flexBasis }} {...props} />;
}
