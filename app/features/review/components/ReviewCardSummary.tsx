import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { StatusBadge } from '@app/components/StatusBadge';
import { Touchable } from '@app/components/Touchable';
import { STATUS_LABELS } from '@app/constants/statusLabels';
import type { ReviewItem } from '@app/domain/review';
import { useSpace } from '@app/hooks/useSpaces';
import { useToday } from '@app/hooks/useToday';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { RADIUS } from '@app/theme/theme';

import { useIsCompact } from '../hooks/useIsCompact';
import { describeReason } from '../reviewTexts';

// Fits a two-line name, which puts every card's buttons at the same offset.
const PHOTO_SIZE = 112;

type Props = { item: ReviewItem };

export function ReviewCardSummary({ item }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isCompact = useIsCompact();
  const space = useSpace(item.spaceId);
  const reasonText = describeReason(item, useToday());
  const locationText = [space?.name, item.containerName]
    .filter(Boolean)
    .join(' · ');
  const detailStyle = !isCompact && styles.regularDetail;

  return (
    <Touchable
      label={`${item.name}, ${locationText}, ${reasonText}, ${STATUS_LABELS[item.status]}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.summary}
    >
      <ItemPhoto
        photoPath={item.photoPath}
        placeholderSize={34}
        style={[styles.photo, isCompact && styles.compactPhoto]}
      />
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2} style={styles.name}>
          {item.name}
        </AppText>
        <AppText
          variant="footnote"
          tone="textSecondary"
          numberOfLines={1}
          style={detailStyle}
        >
          {locationText}
        </AppText>
        <AppText variant="footnote" tone="textSecondary" style={detailStyle}>
          {reasonText}
        </AppText>
        <View style={styles.status}>
          <StatusBadge status={item.status} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.photo },
  compactPhoto: { width: 80 },
  texts: { flex: 1 },
  name: { marginBottom: 2 },
  regularDetail: { fontSize: 14 },
  status: { flexDirection: 'row', marginTop: 6 },
});
