import { defineStyles } from '../theme/defineStyles';
import { RADIUS } from '../theme/tokens';

/** The outlined box that text fields and picker fields share. */
export const useFieldBoxStyles = defineStyles((palette) => ({
  box: {
    minHeight: 50,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.cardBackground,
  },
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: palette.foreground,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -2,
    outlineColor: palette.foreground,
  },
  invalid: {
    borderColor: palette.tones.red.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -2,
    outlineColor: palette.tones.red.text,
  },
}));
