import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  APPEARANCES,
  FLUID_TYPES,
  LANGUAGE_PREFERENCES,
  UNITS,
  type Preferences,
} from '@/domain/schemas';
import { describeLastBackup } from '@/i18n/backupText';
import { formatCaregiverName } from '@/i18n/entryText';
import { LinkRow } from '@/shared/components/LinkRow';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabScreen } from '@/shared/components/TabScreen';
import { TabTitle } from '@/shared/components/TabTitle';
import { useFormatter, useNow, usePreferences } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Footnote } from '@/shared/primitives/Footnote';
import { GroupHeading } from '@/shared/primitives/GroupHeading';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { reportSaveFailure } from '@/shared/store/toasts';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import { ReminderSettings } from '../components/ReminderSettings';
import { savePreferences } from '../services/preferences';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const now = useNow();
  const preferences = usePreferences();

  function saveChanges(changes: Partial<Preferences>): void {
    void reportSaveFailure(runtime, savePreferences(runtime, changes));
  }

  return (
    <TabScreen>
      <ScrollView contentContainerStyle={[layout.column, layout.listContent]}>
        <TabTitle title={t('tabs.settings')} />
        <View style={styles.groups}>
          <RowGroup title={t('settings.logging')}>
            <LinkRow
              glyph="person-outline"
              label={t('settings.caregiverName')}
              valueText={formatCaregiverName(preferences.caregiverName)}
              href="/sheets/caregiver-name"
            />
            <Row
              glyph="beaker-outline"
              label={t('settings.displayUnit')}
              control={
                <SegmentedControl
                  label={t('settings.displayUnit')}
                  isCompact
                  values={UNITS}
                  selectedValue={preferences.displayUnit}
                  onChange={(displayUnit) =>
                    saveChanges({ displayUnit, isDisplayUnitChosen: true })
                  }
                />
              }
            />
          </RowGroup>

          <ReminderSettings />

          <RowGroup title={t('settings.presets')}>
            {FLUID_TYPES.map((fluidType) => (
              <LinkRow
                key={fluidType}
                glyph={fluidType}
                label={t(`fluids.${fluidType}`)}
                valueText={formatter.formatVolume(preferences.presetsMl[fluidType])}
                href={{ pathname: '/sheets/preset', params: { fluidType } }}
              />
            ))}
          </RowGroup>

          <View>
            <GroupHeading title={t('settings.appearance')} />
            <SegmentedControl
              label={t('settings.appearance')}
              values={APPEARANCES}
              selectedValue={preferences.appearance}
              getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
              onChange={(appearance) => saveChanges({ appearance })}
            />
          </View>

          <View>
            <GroupHeading title={t('settings.language')} />
            <SegmentedControl
              label={t('settings.language')}
              values={LANGUAGE_PREFERENCES}
              selectedValue={preferences.language}
              getLabel={(language) => t(`settings.languages.${language}`)}
              onChange={(language) => saveChanges({ language })}
            />
          </View>

          <RowGroup title={t('settings.data')}>
            <LinkRow
              glyph="archive-outline"
              label={t('backup.title')}
              description={describeLastBackup(preferences.lastBackupAt, now, formatter)}
              href="/backup"
            />
            <LinkRow
              glyph="folder-open-outline"
              label={t('restore.title')}
              description={t('restore.rowHint')}
              href="/restore"
            />
          </RowGroup>

          <View style={styles.about}>
            <AppText preset="label" style={layout.centeredText}>
              {t('common.medicalNotice')}
            </AppText>
            <Footnote glyph="lock-closed-outline" text={t('common.privacyNotice')} />
            <AppText preset="caption" color="muted">
              {t('settings.version', { version: Constants.expoConfig?.version })}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.lg },
  about: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
});
