import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { isDeclined } from '@/domain/entries';
import type { Entry } from '@/domain/schemas';
import { formatAmountSuffix, formatCaregiverName } from '@/i18n/entryText';
import { joinWithCommas, joinWithDots } from '@/i18n/listText';

import { useFormatter } from '../hooks/useStoreState';
import { AppText } from '../primitives/AppText';
import { IconBadge } from '../primitives/IconBadge';
import { RowText } from '../primitives/RowText';
import { Touchable } from '../primitives/Touchable';
import { layout } from '../theme/layout';
import { SPACE } from '../theme/tokens';
import { VolumeText } from './VolumeText';

/** A longer note gets a full-width line of its own. */
const MAX_INLINE_NOTE_LENGTH = 12;

interface EntryRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  entry: Entry;
  /** Becomes the title, in a list of several patients. */
  patientName?: string;
}

/** One entry in a list. A tap opens Entry edit. */
export function EntryRow({
  entry,
  patientName,
  ...accessibilityProps
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fluidName = t(`fluids.${entry.fluidType}`);
  const amount = `${formatter.formatAmount(entry.amountMl)} ${formatAmountSuffix(entry.offeredMl, formatter)}`;
  const time = formatter.formatTime(new Date(entry.loggedAt));
  const attribution = joinWithDots([
    t('entry.by', { name: formatCaregiverName(entry.caregiverName) }),
    entry.editedBy === null
      ? null
      : t('entry.editedBy', { name: formatCaregiverName(entry.editedBy) }),
  ]);
  const hasLongNote = entry.note.length > MAX_INLINE_NOTE_LENGTH;
  const hasShortNote = entry.note !== '' && !hasLongNote;
  const noteColor = isDeclined(entry) ? 'red' : 'muted';

  return (
    <Touchable
      testID="entry-row"
      label={joinWithCommas([time, patientName, fluidName, amount, entry.note, attribution])}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      style={styles.row}
      {...accessibilityProps}
    >
      <IconBadge glyph={entry.fluidType} />
      <View style={layout.fill}>
        <View style={[layout.splitRow, styles.line]}>
          <RowText preset="bodyStrong">{patientName ?? fluidName}</RowText>
          <VolumeText amountMl={entry.amountMl} offeredMl={entry.offeredMl} />
        </View>
        <View style={[layout.splitRow, styles.line]}>
          <RowText preset="secondary" color="muted">
            {patientName !== undefined && `${fluidName} · `}
            {hasShortNote && (
              <>
                <AppText
                  preset={isDeclined(entry) ? 'label' : 'secondary'}
                  color={noteColor}
                  isInline
                >
                  {entry.note}
                </AppText>
                {' · '}
              </>
            )}
            {attribution}
          </RowText>
          <AppText preset="secondary" color="muted">
            {time}
          </AppText>
        </View>
        {hasLongNote && (
          <AppText preset="secondary" color={noteColor}>
            {entry.note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  line: { alignItems: 'flex-start' },
});
