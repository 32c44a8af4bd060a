import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ItemPhoto } from '@app/components/ItemPhoto';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { pluralize } from '@app/domain/formatting';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { useListDraftsQuery } from '@app/redux/endpoints/drafts';

type Props = { spaceId: string };

/** Offers the photos that an interrupted Quick Add left in the space. It has no margins. */
export function UnnamedPhotosNotice({ spaceId }: Props): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { data: drafts = [] } = useListDraftsQuery(
    { source: 'quick_add', spaceId },
    { skip: !isFocused },
  );
  const [firstDraft] = drafts;
  if (!firstDraft) {
    return null;
  }
  return (
    <ListSection>
      <ListRow
        title={pluralize(
          drafts.length,
          'photo needs a name',
          'photos need names',
        )}
        subtitle="Pick up where you left off"
        leading={
          <ItemPhoto
            photoPath={firstDraft.photoPath}
            placeholderSize={20}
            style={styles.photo}
          />
        }
        hasChevron
        onPress={() => navigation.navigate('QuickAdd', { spaceId })}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  photo: { width: 40, height: 40, borderRadius: 9 },
});
