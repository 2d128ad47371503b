import type { ReactElement } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import type { SignInState } from '../features/auth/components/GuestLayout';
import { useUserId } from '../features/auth/hooks/use-user-id';

export function RequireSession(): ReactElement {
  const userId = useUserId();
  const { pathname, search } = useLocation();
  const state: SignInState = { returnPath: pathname + search };
  return userId === null ? <Navigate to="/sign-in" state={state} replace /> : <Outlet />;
}
