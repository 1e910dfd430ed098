import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Glyph } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Touchable } from '../primitives/Touchable';
import { defineStyles } from '../theme/defineStyles';
import { layout } from '../theme/layout';
import { RADIUS } from '../theme/tokens';
import { Row } from './Row';

interface SwitchRowProps {
  label: string;
  glyph: Glyph;
  isOn: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose touch area is the whole row. */
export function SwitchRow({
  label,
  glyph,
  isOn,
  isBusy = false,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const control = (
    <View style={layout.row}>
      {isBusy && <Spinner />}
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={styles.thumb} />
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={() => onChange(!isOn)}
    >
      <Row label={label} glyph={glyph} control={control} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { width: 52, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  onTrack: { alignItems: 'flex-end', backgroundColor: palette.foreground },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.round,
    backgroundColor: palette.foregroundInverse,
  },
}));
