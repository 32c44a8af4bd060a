import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@app/domain/formatting';

import { AppText } from './AppText';

type Props = { title: string; count: number };

/** The heading of a group in a list. A `count` of 0 is omitted. */
export function CountHeading({ title, count }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      {count > 0 && (
        <AppText tone="textSecondary">{formatCount(count)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 7,
  },
});
