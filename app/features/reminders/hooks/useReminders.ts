import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '@app/hooks/useAppStore';
import type {
  RootScreenProps,
  RootStackParams,
} from '@app/navigation/routeTypes';
import { useRecordReminderStateMutation } from '@app/redux/endpoints/settings';
import { useServices } from '@app/services/ServicesContext';

import { watchReminders } from '../watchReminders';

type TabsNavigation = RootScreenProps<'Tabs'>['navigation'];

const ROUTES_WITHOUT_DRAFT: (keyof RootStackParams)[] = [
  'ItemDetail',
  'PhotoViewer',
  'SpaceReview',
];

/** Selects the Review tab. An open editor stays on top of it, with its draft. */
function openReview(navigation: TabsNavigation): void {
  navigation.setParams({ screen: 'Review', params: {} });
  const pushedRoutes = navigation.getState().routes.slice(1);
  if (
    pushedRoutes.length > 0 &&
    pushedRoutes.every(route => ROUTES_WITHOUT_DRAFT.includes(route.name))
  ) {
    navigation.popToTop();
  }
}

/** Keeps reminders scheduled and handles taps on them. Call it once, in the Tabs screen. */
export function useReminders(): void {
  const services = useServices();
  const store = useAppStore();
  const navigation = useNavigation<TabsNavigation>();
  const [recordReminderState] = useRecordReminderStateMutation();

  useEffect(() => watchReminders(store, services), [store, services]);

  useEffect(
    () =>
      services.reminderScheduler.onOpen(() => {
        openReview(navigation);
        recordReminderState({
          lastNotifiedAt: services.clock.getNow().toISOString(),
        });
      }),
    [services, navigation, recordReminderState],
  );
}
