import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement, ReactNode } from 'react';
import { FAKE_INSETS } from '../fakes/fake-system-ui';

/** Draws a status bar and a home indicator over the areas that the fake reports as insets. */
export function PhoneScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <main className="phone">
      {children}
      <div aria-hidden className="system-bar status-bar" style={{ height: FAKE_INSETS.top }}>
        <span>12:00</span>
        <Ionicons name="cellular" size={15} color="inherit" />
        <Ionicons name="battery-full" size={22} color="inherit" />
      </div>
      <div aria-hidden className="system-bar home-indicator" style={{ height: FAKE_INSETS.bottom }} />
    </main>
  );
}
