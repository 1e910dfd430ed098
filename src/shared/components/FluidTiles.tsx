import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLUID_TYPES, type FluidType } from '@/domain/schemas';

import { useFontScale } from '../hooks/useFontScale';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/tokens';
import { Tile } from './Tile';

/** Below this window width, five tiles fit in a card only with the smallest gap. */
const NARROW_WINDOW_WIDTH = 340;

interface FluidTilesProps {
  /** Makes the tiles a choice. Without it, they are buttons. */
  selectedType?: FluidType;
  getLabel: (fluidType: FluidType) => string;
  onPress: (fluidType: FluidType) => void;
}

export function FluidTiles({ selectedType, getLabel, onPress }: FluidTilesProps): ReactElement {
  const { t } = useTranslation();
  // A common minimum width makes the tiles equal, and wraps them when the text is enlarged.
  const minWidth = MIN_TOUCH_SIZE * useFontScale();
  const gap = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? SPACE.xs : 6;
  return (
    <View style={[styles.row, { gap }]}>
      {FLUID_TYPES.map((fluidType) => {
        const isSelected = selectedType && fluidType === selectedType;
        const color = isSelected ? 'inverse' : 'default';
        return (
          <Tile
            key={fluidType}
            label={getLabel(fluidType)}
            isSelected={isSelected}
            onPress={() => onPress(fluidType)}
          >
            <Icon glyph={fluidType} size={22} color={color} />
            <AppText preset="captionStrong" color={color} style={[styles.label, { minWidth }]}>
              {t(`fluids.${fluidType}`)}
            </AppText>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  label: {
    paddingTop: 2,
    paddingHorizontal: SPACE.xs,
    textAlign: 'center',
  },
});
