import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useServices } from '@app/services/ServicesContext';

/** Takes no height while offline, or after a failed ad until the connection changes. */
function AdSlot(): ReactElement | null {
  const { AdBanner, networkMonitor } = useServices();
  const [canShowAd, setCanShowAd] = useState(false);
  useEffect(
    () => networkMonitor.onConnectivityChange(setCanShowAd),
    [networkMonitor],
  );
  return canShowAd ? <AdBanner onError={() => setCanShowAd(false)} /> : null;
}

/** A screen `layout` that puts the ad slot between the screen and the tab bar. */
export function renderWithAdSlot({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <AdSlot />
    </>
  );
}
