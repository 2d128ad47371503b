import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/query-client';
import { router } from './navigation/router';
import { ThemeProvider } from './theme/ThemeProvider';

export function App(): ReactElement {
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
        <Notifications position="top-center" limit={3} containerWidth={440} />
      </QueryClientProvider>
    </ThemeProvider>
  );
}
