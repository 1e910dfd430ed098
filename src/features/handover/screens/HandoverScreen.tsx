import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { summarizeHandover } from '@/domain/handover';
import { removeRecentName, saveCaregiverName } from '@/features/settings/services/preferences';
import { RowGroup } from '@/shared/components/RowGroup';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useFormSession } from '@/shared/hooks/useFormSession';
import { useCareLog, useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { Footnote } from '@/shared/primitives/Footnote';
import { IconButton } from '@/shared/primitives/IconButton';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { CaregiverPicker } from '../components/CaregiverPicker';
import { HandoverRow } from '../components/HandoverRow';
import { renderHandoverHtml } from '../helpers/handoverHtml';
import { describeCaregivers } from '../helpers/handoverText';
import { useIncomingName } from '../hooks/useIncomingName';

const HOUR_COUNTS = [8, 12, 24];
/** Many names or enlarged text scroll within this share of the window, so the list stays visible. */
const MAX_PICKER_HEIGHT_RATIO = 0.25;

export function HandoverScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const log = useCareLog();
  const now = useNow();
  const maxPickerHeight = useWindowDimensions().height * MAX_PICKER_HEIGHT_RATIO;
  const [hourCount, setHourCount] = useState(8);
  const handover = useMemo(() => summarizeHandover(log, now, hourCount), [log, now, hourCount]);
  const incomingName = useIncomingName();
  const { name, choice } = incomingName;
  const session = useFormSession({ hasUnsavedChanges: choice.kind === 'typed' && name !== null });
  const printAction = useAsyncAction();
  const hasPatients = handover.patients.length > 0;
  const caregivers = describeCaregivers(handover.caregiverNames);

  function handleStart(): void {
    if (name !== null) void session.submit(() => saveCaregiverName(runtime, name));
  }

  function handlePrint(): void {
    void printAction.run(() =>
      runtime.platform.printHtml(renderHandoverHtml(handover, now, formatter)),
    );
  }

  const footer = (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={{ maxHeight: maxPickerHeight }}
      >
        <CaregiverPicker
          incomingName={incomingName}
          onRemoveName={(removedName) => session.run(() => removeRecentName(runtime, removedName))}
          onSubmit={handleStart}
        />
      </ScrollView>
      <Button
        label={name === null ? t('handover.start') : t('handover.startAs', { name })}
        isDisabled={name === null}
        isBusy={session.isPending}
        onPress={handleStart}
      />
    </>
  );

  return (
    <StackScreen
      title={t('handover.title')}
      actions={
        hasPatients && (
          <IconButton
            variant="plain"
            glyph="print-outline"
            label={t('common.print')}
            isDisabled={printAction.isPending}
            onPress={handlePrint}
          />
        )
      }
      errorMessage={
        session.errorMessage ?? (printAction.error === null ? null : t('errors.printFailed'))
      }
      footer={footer}
    >
      {hasPatients ? (
        <>
          <SegmentedControl
            label={t('handover.period')}
            values={HOUR_COUNTS}
            selectedValue={hourCount}
            getLabel={(count) => t('handover.lastHours', { count })}
            onChange={setHourCount}
          />
          <RowGroup
            title={t('handover.since', { time: formatter.formatRecentTime(handover.since, now) })}
            detail={caregivers === '' ? undefined : t('handover.loggedBy', { names: caregivers })}
          >
            {handover.patients.map((summary) => (
              <HandoverRow key={summary.patient.id} summary={summary} />
            ))}
          </RowGroup>
          <Footnote glyph="print-outline" text={t('handover.privacy')} />
        </>
      ) : (
        <StatusMessage title={t('patients.emptyTitle')} message={t('handover.emptyMessage')} />
      )}
    </StackScreen>
  );
}
