import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { ListSection } from '@app/components/ListSection';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import type { SettingsScreenProps } from '@app/navigation/routeTypes';
import { SWATCHES } from '@app/theme/theme';

import { PrivacyTopic } from '../components/PrivacyTopic';

export function PrivacyScreen({
  navigation,
}: SettingsScreenProps<'Privacy'>): ReactElement {
  return (
    <ScreenScrollView>
      <View style={styles.summary}>
        <IconTile icon="shield-lock" size={56} />
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          Your things stay on your phone
        </AppText>
        <AppText variant="callout" tone="textSecondary" style={styles.message}>
          There is no account. Tuckaway never uploads your items, spaces or
          photos.
        </AppText>
      </View>
      <ListSection title="What can leave your phone" separatorInset="icon">
        <PrivacyTopic
          title="What you share"
          icon="export-variant"
          colorHex={SWATCHES.blue.light}
          text="A backup, spreadsheet or list goes only where you send it. Anyone who has the file can read it."
        />
        <PrivacyTopic
          title="Your phone’s own backup"
          icon="cloud"
          colorHex={SWATCHES.indigo.light}
          text="If you’ve turned it on, it includes Tuckaway. Android’s cloud backup holds no photos, so use Backup & Restore to keep those safe."
        />
        <PrivacyTopic
          title="Crash reports"
          icon="bug"
          colorHex={SWATCHES.orange.light}
          text="When something goes wrong, a report goes to Sentry, our crash reporting service. It holds the kind of error, where in the app it happened, the app’s version and your phone’s model. If the app quits, it also holds a random installation ID and technical details about your phone. Names, memos and photos are never attached."
        />
      </ListSection>
      <Button
        label="Open Backup & Restore"
        variant="secondary"
        onPress={() => navigation.navigate('Backup')}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, paddingTop: 8 },
  title: { marginTop: 8, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
});
