import { type ReactElement, useEffect, useState } from 'react';

import { deliveryEmitter, openEmitter } from './reminderScheduler';

const BANNER_TIMEOUT_MS = 15_000;

/** Shows a delivered reminder as iOS does. `system-ui.css` styles it. */
export function NotificationBanner(): ReactElement {
  // An object, so that a repeated body restarts the timeout.
  const [notification, setNotification] = useState<{ body: string } | null>(
    null,
  );

  useEffect(
    () => deliveryEmitter.subscribe(body => setNotification({ body })),
    [],
  );

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    const timer = setTimeout(() => setNotification(null), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function openNotification(): void {
    setNotification(null);
    openEmitter.emit();
  }

  return (
    <div aria-live="polite">
      {notification && (
        <button className="notification" onClick={openNotification}>
          <img src="/icon.png" alt="" />
          <strong>Tuckaway</strong>
          <small>now</small>
          <span>{notification.body}</span>
        </button>
      )}
    </div>
  );
}
