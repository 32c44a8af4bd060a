import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from '@app/components/Icon';

import { NotificationBanner } from '../stand-ins/NotificationBanner';
import { ControlPanel } from './ControlPanel';

/** Draws a phone and the control panel around the app. In a narrow window, CSS hides both. */
export function PreviewShell({ children }: PropsWithChildren): ReactElement {
  return (
    <div className="shell">
      <main className="phone">
        {children}
        <div className="status-bar" aria-hidden>
          <time>9:41</time>
          <Icon name="signal" size={16} color="currentColor" />
          <Icon name="wifi" size={17} color="currentColor" />
          <Icon name="battery" size={17} color="currentColor" />
        </div>
        <div className="home-indicator" />
        <NotificationBanner />
      </main>
      <ControlPanel />
    </div>
  );
}
