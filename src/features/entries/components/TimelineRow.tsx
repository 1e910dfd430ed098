import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { EntryRow } from '@/shared/components/EntryRow';
import { AppText } from '@/shared/primitives/AppText';
import { GroupHeading } from '@/shared/primitives/GroupHeading';
import { Icon } from '@/shared/primitives/Icon';
import { Touchable } from '@/shared/primitives/Touchable';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { reportSaveFailure } from '@/shared/store/toasts';
import { defineStyles } from '@/shared/theme/defineStyles';
import { RADIUS, SPACE } from '@/shared/theme/tokens';

import type { TimelineItem } from '../helpers/timeline';
import { deleteEntry } from '../services/entries';
import { confirmEntryDeletion } from '../services/entryPrompts';

/** An entry that swipes left to delete. The rows of one period together draw one card. */
export const TimelineRow = memo(function TimelineRow({
  entry,
  patientName,
  period,
  isFirstInPeriod,
  isLastInPeriod,
}: TimelineItem): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmEntryDeletion(runtime, entry);
    swipeableRef.current?.close();
    if (isConfirmed) await reportSaveFailure(runtime, deleteEntry(runtime, entry.id));
  }

  function renderDeleteButton(): ReactElement {
    // Hidden from screen readers, which delete through the row's accessibility action.
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        label={t('common.delete')}
        onPress={confirmAndDelete}
        style={styles.deleteButton}
      >
        <Icon glyph="trash-outline" color="inverse" />
        <AppText preset="captionStrong" color="inverse">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      {isFirstInPeriod && <GroupHeading title={t(`today.${period}`)} />}
      <View
        testID="timeline-row"
        style={[
          styles.frame,
          isFirstInPeriod && styles.firstFrame,
          isLastInPeriod && styles.lastFrame,
        ]}
      >
        <ReanimatedSwipeable
          ref={swipeableRef}
          overshootRight={false}
          renderRightActions={renderDeleteButton}
          childrenContainerStyle={styles.content}
        >
          <EntryRow
            entry={entry}
            patientName={patientName}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={confirmAndDelete}
          />
        </ReanimatedSwipeable>
      </View>
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: palette.divider },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastFrame: {
    marginBottom: SPACE.lg,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { backgroundColor: palette.cardBackground },
  deleteButton: {
    alignItems: 'center',
    paddingHorizontal: SPACE.xl,
    backgroundColor: palette.tones.red.text,
  },
}));
