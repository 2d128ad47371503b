import type { ReactElement } from 'react';
import { AccountProvider } from '../features/account/components/AccountProvider';
import { useUserId } from '../features/auth/hooks/use-user-id';
import { AppLayout } from './AppLayout';
import { PublicLayout } from './PublicLayout';

export function SessionLayout(): ReactElement {
  const userId = useUserId();
  if (userId === null) return <PublicLayout />;
  return (
    <AccountProvider key={userId}>
      <AppLayout />
    </AccountProvider>
  );
}
