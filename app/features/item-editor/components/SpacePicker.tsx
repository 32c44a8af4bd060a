import { Picker } from '@react-native-picker/picker';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useSpaces } from '@app/hooks/useSpaces';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { TEXT_STYLES } from '@app/theme/typography';

type Props = { spaceId: string; onChange(patch: { spaceId: string }): void };

/** A wheel on iOS, and a filled drop-down field on Android. */
export const SpacePicker = memo(function SpacePicker({
  spaceId,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const spaces = useSpaces();
  const isDropdown = Platform.OS !== 'ios';
  const fillStyle = { backgroundColor: colors.fill };
  return (
    <View style={isDropdown && [styles.dropdownFrame, fillStyle]}>
      <Picker
        accessibilityLabel="Choose a space"
        mode="dropdown"
        selectedValue={spaceId}
        onValueChange={value => onChange({ spaceId: value })}
        dropdownIconColor={colors.textSecondary}
        itemStyle={{ color: colors.text }}
        style={
          isDropdown && [styles.dropdown, fillStyle, { color: colors.text }]
        }
      >
        {spaces.map(space => (
          <Picker.Item key={space.id} label={space.name} value={space.id} />
        ))}
      </Picker>
    </View>
  );
});

const styles = StyleSheet.create({
  dropdownFrame: {
    marginHorizontal: 14,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  dropdown: {
    ...TEXT_STYLES.body,
    minHeight: SPACING.minRowHeight,
    borderWidth: 0,
  },
});
