import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { Tile } from '@/shared/components/Tile';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { SPACE } from '@/shared/theme/tokens';

import { PortionGlass } from './PortionGlass';

interface PortionPickerProps {
  offeredMl: number | null;
  isSelected: (fraction: number) => boolean;
  onSelect: (fraction: number) => void;
}

export function PortionPicker({
  offeredMl,
  isSelected,
  onSelect,
}: PortionPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fieldLabel =
    offeredMl === null
      ? t('drink.portion')
      : t('drink.offered', { amount: formatter.formatVolume(offeredMl) });
  const options = [
    { fraction: 0.25, label: '¼' },
    { fraction: 0.5, label: '½' },
    { fraction: 0.75, label: '¾' },
    { fraction: 1, label: t('drink.all') },
  ];

  return (
    <Field label={fieldLabel}>
      <View role="radiogroup" aria-label={fieldLabel} style={styles.row}>
        {options.map(({ fraction, label }) => (
          <Tile
            key={fraction}
            label={label}
            isSelected={isSelected(fraction)}
            onPress={() => onSelect(fraction)}
          >
            <View style={styles.content}>
              <PortionGlass fraction={fraction} isInverse={isSelected(fraction)} />
              <AppText
                preset={fraction === 1 ? 'bodyStrong' : 'heading'}
                color={isSelected(fraction) ? 'inverse' : 'default'}
              >
                {label}
              </AppText>
            </View>
          </Tile>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: 66,
    paddingHorizontal: SPACE.xs,
  },
});
