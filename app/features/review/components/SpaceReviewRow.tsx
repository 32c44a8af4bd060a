import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import { pluralize } from '@app/domain/formatting';
import type { SpaceSummary } from '@app/domain/space';
import type { RootNavigation } from '@app/navigation/routeTypes';

type Props = { spaces: SpaceSummary[] };

export function countReviewableItems({ statusCounts }: SpaceSummary): number {
  return statusCounts.stored + statusCounts.to_organize;
}

export function SpaceReviewRow({ spaces }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { showSheet } = useOverlays();

  async function selectSpaceId(): Promise<string | undefined> {
    if (spaces.length === 1) {
      return spaces[0]?.id;
    }
    return showSheet<string>(closeSheet => (
      <SheetLayout
        title="Which space?"
        message="You’ll see each item that’s Stored or To organize, whether it’s due or not."
      >
        <ListSection separatorInset="icon">
          {spaces.map(space => (
            <ListRow
              key={space.id}
              title={space.name}
              value={pluralize(countReviewableItems(space), 'item')}
              leading={<IconTile icon={space.icon} colorHex={space.colorHex} />}
              hasChevron
              onPress={() => closeSheet(space.id)}
            />
          ))}
        </ListSection>
      </SheetLayout>
    ));
  }

  async function startSpaceReview(): Promise<void> {
    const spaceId = await selectSpaceId();
    if (spaceId) {
      navigation.navigate('SpaceReview', { spaceId });
    }
  }

  return (
    <ListRow
      title="Go through a whole space"
      subtitle="For a new season or before a move"
      leading={<IconTile icon="clipboard-check" />}
      hasChevron
      onPress={startSpaceReview}
    />
  );
}
