import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@app/components/ListSection';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { SwatchPicker } from '@app/components/SwatchPicker';
import type { ThemePreference } from '@app/domain/settings';
import { useSaveSettings } from '@app/hooks/useSaveSettings';
import { useSettings } from '@app/hooks/useSettings';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <ListSection title="Appearance">
      <View>
        <View style={styles.themeControl}>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => saveSettings({ theme })}
          />
        </View>
        <SwatchPicker
          label="Accent color"
          value={settings.accentHex}
          onChange={accentHex => saveSettings({ accentHex })}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  themeControl: { paddingTop: 12, paddingHorizontal: 12 },
});
