import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { defineStyles } from '../theme/defineStyles';
import { RADIUS, SPACE } from '../theme/tokens';

interface TileProps extends TouchableProps {
  /** Makes the tile one option of a choice. Without it, the tile is a button. */
  isSelected?: boolean;
}

/** A tonal control that grows to share a wrapping row. */
export function Tile({ isSelected, style, ...touchableProps }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...touchableProps}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 54,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.controlBackground,
  },
  selectedTile: { backgroundColor: palette.foreground },
}));
