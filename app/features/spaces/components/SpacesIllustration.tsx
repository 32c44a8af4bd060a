import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { RADIUS, SWATCHES } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

const TILES = [
  { icon: 'hanger', swatch: SWATCHES.indigo },
  { icon: 'silverware-fork-knife', swatch: SWATCHES.orange },
  { icon: 'teddy-bear', swatch: SWATCHES.pink },
] as const;

export function SpacesIllustration(): ReactElement {
  const { colors, scheme, getTint } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {TILES.map(({ icon, swatch }) => (
        <View
          key={icon}
          style={[styles.tile, { backgroundColor: getTint(swatch[scheme]) }]}
        >
          <Icon name={icon} size={36} color={swatch[scheme]} />
        </View>
      ))}
      <View
        style={[styles.tile, styles.emptyTile, { borderColor: colors.accent }]}
      >
        <Icon name="plus" size={32} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    width: 178,
    padding: 10,
    borderRadius: 28,
    boxShadow: '0 12px 28px rgba(0, 0, 0, 0.08)',
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 74,
    height: 74,
    borderRadius: RADIUS.card,
  },
  emptyTile: { borderWidth: 2, borderStyle: 'dashed' },
});
