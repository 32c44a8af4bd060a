import { type ReactElement, useState } from 'react';

import { HeaderButton } from '@app/components/HeaderButton';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { TextFieldRow } from '@app/components/TextFieldRow';
import { pluralize } from '@app/domain/formatting';
import { MAX_DAY_SETTING, parseDaySetting } from '@app/domain/settings';
import { describeIntegerRange } from '@app/domain/validationMessages';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import { useSaveSettings } from '@app/hooks/useSaveSettings';
import { useSettings } from '@app/hooks/useSettings';
import type { SettingsScreenProps } from '@app/navigation/routeTypes';

import { DAY_SETTINGS, PRESET_LABELS } from '../daySettings';

const RANGE_MESSAGE = describeIntegerRange(MAX_DAY_SETTING);

export function DaySettingScreen({
  navigation,
  route,
}: SettingsScreenProps<'DaySetting'>): ReactElement {
  const { settingName } = route.params;
  const { title, description, presetDayCounts } = DAY_SETTINGS[settingName];
  const storedDayCount = useSettings()[settingName];
  const saveSettings = useSaveSettings();
  const [text, setText] = useState(String(storedDayCount));
  const [hasError, setHasError] = useState(false);
  const typedDayCount = parseDaySetting(text);
  const closeScreen = useDiscardGuard(typedDayCount !== storedDayCount);

  function changeText(newText: string): void {
    setText(newText);
    setHasError(false);
  }

  async function saveDayCount(dayCount: number): Promise<void> {
    changeText(String(dayCount));
    if (await saveSettings({ [settingName]: dayCount })) {
      closeScreen();
    }
  }

  function submitText(): void {
    if (typedDayCount === null) {
      setHasError(true);
    } else {
      saveDayCount(typedDayCount);
    }
  }

  return (
    <ScreenScrollView>
      <ScreenHeader
        title={title}
        left={<HeaderButton label="Cancel" onPress={navigation.goBack} />}
        right={<HeaderButton label="Save" isPrimary onPress={submitText} />}
      />
      <ListSection footer={description}>
        <TextFieldRow
          label="Number of days"
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          errorMessage={hasError ? RANGE_MESSAGE : undefined}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
      </ListSection>
      <ListSection title="Or pick one">
        {presetDayCounts.map(dayCount => (
          <ListRow
            key={dayCount}
            title={pluralize(dayCount, 'day')}
            subtitle={PRESET_LABELS[dayCount]}
            isSelected={dayCount === typedDayCount}
            onPress={() => saveDayCount(dayCount)}
          />
        ))}
      </ListSection>
    </ScreenScrollView>
  );
}
