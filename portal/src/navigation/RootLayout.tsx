import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { ConfirmProvider } from '../components/ui/ConfirmProvider';

export function RootLayout(): ReactElement {
  return (
    <ConfirmProvider>
      <Outlet />
      {/* Keyed by path, so that opening a trip or changing a filter keeps the scroll position. */}
      <ScrollRestoration getKey={(location) => location.pathname} />
    </ConfirmProvider>
  );
}
