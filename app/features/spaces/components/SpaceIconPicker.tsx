import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { RadioGrid } from '@app/components/RadioGrid';
import { SPACE_ICONS, type SpaceIconName } from '@app/domain/space';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

const TILE_SIZE = 42;

const ICON_LABELS: Record<SpaceIconName, string> = {
  hanger: 'Hanger',
  wardrobe: 'Wardrobe',
  dresser: 'Dresser',
  bed: 'Bed',
  sofa: 'Sofa',
  desk: 'Desk',
  bookshelf: 'Bookshelf',
  'silverware-fork-knife': 'Cutlery',
  fridge: 'Fridge',
  bathtub: 'Bathtub',
  'washing-machine': 'Washing machine',
  'teddy-bear': 'Teddy bear',
  garage: 'Garage',
  tools: 'Tools',
  bike: 'Bicycle',
  car: 'Car',
  home: 'House',
  'home-roof': 'Roof',
  'office-building': 'Office',
  'package-variant-closed': 'Box',
  warehouse: 'Storage unit',
  flower: 'Flower',
  'bag-suitcase': 'Suitcase',
  gift: 'Gift',
};

const OPTIONS = SPACE_ICONS.map(icon => ({
  value: icon,
  label: ICON_LABELS[icon],
}));

type Props = {
  value: SpaceIconName;
  colorHex: string;
  onChange(icon: SpaceIconName): void;
};

export function SpaceIconPicker({
  value,
  colorHex,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();

  function renderIcon(icon: SpaceIconName, isSelected: boolean): ReactElement {
    if (isSelected) {
      return <IconTile icon={icon} colorHex={colorHex} size={TILE_SIZE} />;
    }
    return (
      <View style={[styles.tile, { backgroundColor: colors.background }]}>
        <Icon name={icon} size={24} color={colors.textSecondary} />
      </View>
    );
  }

  return (
    <RadioGrid
      label="Icon"
      options={OPTIONS}
      value={value}
      renderOption={renderIcon}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.control,
  },
});
