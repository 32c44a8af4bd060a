import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Chip } from '@app/components/Chip';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { createId } from '@app/domain/id';
import type { SpaceFields } from '@app/domain/space';
import { RestoreBackupButton } from '@app/features/backup';
import { ImportSpreadsheetButton } from '@app/features/spreadsheet';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import { useSaveSpaceMutation } from '@app/redux/endpoints/spaces';
import { SWATCHES } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { SpacesIllustration } from './SpacesIllustration';

const STARTER_SPACES: SpaceFields[] = [
  { name: 'Closet', icon: 'hanger', colorHex: SWATCHES.indigo.light },
  { name: 'Desk', icon: 'desk', colorHex: SWATCHES.blue.light },
  {
    name: 'Kitchen',
    icon: 'silverware-fork-knife',
    colorHex: SWATCHES.orange.light,
  },
];

type Props = { onAddSpace(): void };

export function SpacesEmptyState({ onAddSpace }: Props): ReactElement {
  const { getSwatchColor } = useTheme();
  const [saveSpace] = useSaveSpaceMutation();
  const showWriteError = useWriteErrorToast();

  async function createStarterSpace(fields: SpaceFields): Promise<void> {
    const { error } = await saveSpace({ spaceId: createId(), fields });
    // A repeated tap fails validation, because the first one created the space.
    if (error && error.code !== 'validation') {
      showWriteError(error);
    }
  }

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<SpacesIllustration />}
        title="Create your first space"
        message="A space is anywhere you keep things: a closet, a desk, the attic."
        action={{ label: 'Create a space', icon: 'plus', onPress: onAddSpace }}
      >
        <AppText
          variant="footnote"
          tone="textSecondary"
          style={styles.starterHint}
        >
          Or start with one of these
        </AppText>
        <View style={styles.starters}>
          {STARTER_SPACES.map(fields => (
            <Chip
              key={fields.name}
              label={fields.name}
              icon={fields.icon}
              iconColor={getSwatchColor(fields.colorHex)}
              onPress={() => createStarterSpace(fields)}
            />
          ))}
        </View>
        <RestoreBackupButton />
        <ImportSpreadsheetButton />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  starterHint: { marginTop: 24 },
  starters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginTop: 6,
    marginBottom: 10,
  },
});
