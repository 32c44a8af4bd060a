import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DaySettingName } from '@app/domain/settings';
import type { ItemStatus } from '@app/domain/status';
import type { PickedDocument } from '@app/services/fileTransferServices';

export type SpacesStackParams = {
  Spaces: undefined;
  SpaceDetail: { spaceId: string };
};

export type SettingsStackParams = {
  Settings: undefined;
  DaySetting: { settingName: DaySettingName };
  Currency: undefined;
  Backup: undefined;
  Privacy: undefined;
};

/** Each navigation with params replaces the tab's filters. */
export type TabParams = {
  SpacesTab: NavigatorScreenParams<SpacesStackParams> | undefined;
  Items: { spaceId?: string; status?: ItemStatus } | undefined;
  Review: { spaceId?: string } | undefined;
  Stats: undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ItemDetail: { itemId: string };
  SpaceReview: { spaceId: string };
  PhotoViewer: { itemId: string };
  /** Creates the space if `spaceId` does not exist yet. */
  SpaceEditor: { spaceId: string };
  /** Creates the item if `itemId` does not exist yet: in `spaceId`, or as a duplicate of `sourceItemId`. */
  ItemEditor: { itemId: string; spaceId?: string; sourceItemId?: string };
  QuickAdd: { spaceId: string };
  SpreadsheetImport: PickedDocument;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;

export type SpacesScreenProps<Name extends keyof SpacesStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<SpacesStackParams, Name>,
    TabScreenProps<'SpacesTab'>
  >;

export type SettingsScreenProps<Name extends keyof SettingsStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<SettingsStackParams, Name>,
    TabScreenProps<'SettingsTab'>
  >;
