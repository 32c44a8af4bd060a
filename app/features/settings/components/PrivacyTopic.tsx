import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';

type Props = { title: string; text: string; icon: IconName; colorHex: string };

export function PrivacyTopic({
  title,
  text,
  icon,
  colorHex,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} colorHex={colorHex} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="callout" tone="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: 14 },
  texts: { flex: 1, gap: 4, paddingTop: 4 },
});
