import { HELP_TOPIC_IDS } from '@veilogg/domain/help';
import type { ComponentType } from 'react';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { GuestLayout } from '../features/auth/components/GuestLayout';
import { CodeSignInPage } from '../features/auth/pages/CodeSignInPage';
import { RegisterPage } from '../features/auth/pages/RegisterPage';
import { SignInPage } from '../features/auth/pages/SignInPage';
import { CrashPage, NotFoundPage } from './ErrorPages';
import { RootLayout } from './RootLayout';
import { SessionLayout } from './SessionLayout';
import { RequireSession } from './RequireSession';
import { SplashPage } from './SplashPage';

/** The page's code is downloaded on the first visit to `path`. */
function createLazyRoute(path: string, loadPage: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: loadPage } };
}

const guestRoutes: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
  { path: 'sign-in/code', Component: CodeSignInPage },
  { path: 'register', Component: RegisterPage },
];

const accountRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/logbook" replace /> },
  createLazyRoute('logbook', async () => (await import('../features/logbook/pages/LogbookPage')).LogbookPage),
  createLazyRoute('review', async () => (await import('../features/review/pages/ReviewPage')).ReviewPage),
  createLazyRoute('reports', async () => (await import('../features/reports/pages/ReportsPage')).ReportsPage),
  createLazyRoute('reports/:reportId', async () => (await import('../features/reports/pages/ReportPage')).ReportPage),
  createLazyRoute(
    'reports/:reportId/correction',
    async () => (await import('../features/reports/pages/CorrectionPage')).CorrectionPage,
  ),
  createLazyRoute(
    'favourites',
    async () => (await import('../features/favourites/pages/FavouritesPage')).FavouritesPage,
  ),
  createLazyRoute(
    'settings/:sectionId?',
    async () => (await import('../features/settings/pages/SettingsPage')).SettingsPage,
  ),
];

const publicRoutes: RouteObject[] = [
  { path: 'help', element: <Navigate to={HELP_TOPIC_IDS[0]} replace /> },
  { path: 'privacy', element: <Navigate to="/help/privacy" replace /> },
  createLazyRoute('help/:articleId', async () => (await import('../features/help/pages/HelpPage')).HelpPage),
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      ErrorBoundary: CrashPage,
      HydrateFallback: SplashPage,
      children: [
        { Component: GuestLayout, children: guestRoutes },
        {
          Component: SessionLayout,
          children: [{ Component: RequireSession, children: accountRoutes }, ...publicRoutes],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
