import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeText } from '@app/domain/text';
import { RADIUS, SWATCHES } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { Icon } from './Icon';
import { RadioGrid } from './RadioGrid';

const OPTIONS = Object.entries(SWATCHES).map(([name, { light }]) => ({
  value: light,
  label: capitalizeText(name),
}));

type Props = { label: string; value: string; onChange(colorHex: string): void };

export function SwatchPicker({ label, value, onChange }: Props): ReactElement {
  const { colors, getSwatchColor } = useTheme();

  function renderSwatch(colorHex: string, isSelected: boolean): ReactElement {
    const color = getSwatchColor(colorHex);
    return (
      <View style={[styles.ring, isSelected && { borderColor: color }]}>
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isSelected && (
            <Icon name="check" size={22} color={colors.onAccent} />
          )}
        </View>
      </View>
    );
  }

  return (
    <RadioGrid
      label={label}
      options={OPTIONS}
      value={value}
      renderOption={renderSwatch}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
  },
});
