import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { defineStyles } from '../theme/defineStyles';
import { RADIUS, SPACE } from '../theme/tokens';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel?: (value: Value) => string;
  /** Sizes the control to its labels. On a phone, growing segments claim the whole row. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel = String,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, !isCompact && styles.growingSegment]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                preset="control"
                color={isSelected ? 'inverse' : 'muted'}
                style={styles.label}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.cardBackground,
  },
  segment: { flexShrink: 1, padding: SEGMENT_INSET },
  growingSegment: { flexGrow: 1 },
  pill: {
    minHeight: 42,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  selectedPill: { backgroundColor: palette.foreground },
  label: { minWidth: 42, textAlign: 'center' },
}));
