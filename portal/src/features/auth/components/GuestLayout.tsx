import { type ReactElement, useState } from 'react';
import { type Location, Navigate, Outlet, useLocation } from 'react-router';
import { useUserId } from '../hooks/use-user-id';

/** The history state of a redirect to Sign in. */
export interface SignInState {
  returnPath: string;
}

/** Holds the pages for signing in, and then returns to the page that the user came from. */
export function GuestLayout(): ReactElement {
  const userId = useUserId();
  const { state }: Location<SignInState | null> = useLocation();
  const [returnPath] = useState(state?.returnPath ?? '/logbook');
  return userId === null ? <Outlet /> : <Navigate to={returnPath} replace />;
}
