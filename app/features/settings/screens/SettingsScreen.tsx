import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { TabScreen } from '@app/components/TabScreen';
import type { DaySettingName } from '@app/domain/settings';
import { ReminderSwitchRow } from '@app/features/reminders';
import { useSettings } from '@app/hooks/useSettings';
import type { SettingsScreenProps } from '@app/navigation/routeTypes';
import { SWATCHES } from '@app/theme/theme';

import { AppearanceSection } from '../components/AppearanceSection';
import { BackupRow } from '../components/BackupRow';
import { ClearOrganizedRow } from '../components/ClearOrganizedRow';
import { DaySettingRow } from '../components/DaySettingRow';
import { ReminderTimeRow } from '../components/ReminderTimeRow';
import { VersionFooter } from '../components/VersionFooter';

export function SettingsScreen({
  navigation,
}: SettingsScreenProps<'Settings'>): ReactElement {
  const { currencyCode } = useSettings();

  function openDaySetting(settingName: DaySettingName): void {
    navigation.navigate('DaySetting', { settingName });
  }

  return (
    <TabScreen title="Settings">
      <ScreenScrollView gap={16}>
        <AppearanceSection />
        <ListSection title="Review" separatorInset="icon">
          <ReminderSwitchRow />
          <ReminderTimeRow />
          <DaySettingRow
            settingName="reviewIntervalDays"
            onPress={openDaySetting}
          />
          <DaySettingRow
            settingName="unusedThresholdDays"
            onPress={openDaySetting}
          />
        </ListSection>
        <ListSection title="Your data" separatorInset="icon">
          <ListRow
            title="Currency"
            value={currencyCode}
            leading={
              <IconTile icon="cash-multiple" colorHex={SWATCHES.amber.light} />
            }
            hasChevron
            onPress={() => navigation.navigate('Currency')}
          />
          <BackupRow onPress={() => navigation.navigate('Backup')} />
          <ClearOrganizedRow />
        </ListSection>
        <VersionFooter onOpenPrivacy={() => navigation.navigate('Privacy')} />
      </ScreenScrollView>
    </TabScreen>
  );
}
