import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from './tokens';

/** Lets the end of a list scroll clear of the toast. */
const TOAST_CLEARANCE = 88;

/** Layouts that several screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  /** A centred column of readable width, inside the screen gutter. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  /** Extends a horizontal list through the gutter, to the edges of the screen. */
  fullBleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  listContent: { flexGrow: 1, paddingBottom: TOAST_CLEARANCE },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  /** Two items at opposite ends. The second moves below the first when they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  /** Chips have vertical spacing inside their own touch area. */
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
