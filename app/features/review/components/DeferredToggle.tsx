import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { pluralize } from '@app/domain/formatting';
import { SPACING, SWATCHES } from '@app/theme/theme';

type Props = { deferredCount: number; isExpanded: boolean; onPress(): void };

export function DeferredToggle({
  deferredCount,
  isExpanded,
  onPress,
}: Props): ReactElement {
  return (
    <View style={styles.toggle}>
      <ListSection>
        <ListRow
          title="Decided recently"
          subtitle={`${pluralize(deferredCount, 'item')} we’ll ask about later`}
          leading={
            <IconTile icon="clock-check" colorHex={SWATCHES.slate.light} />
          }
          hasChevron
          isExpanded={isExpanded}
          onPress={onPress}
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { marginBottom: SPACING.cardGap },
});
