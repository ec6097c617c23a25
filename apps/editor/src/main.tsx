import '@mantine/core/styles.css';
import './ui/look.css';
import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, Navigate, RouterProvider } from 'react-router';
import { Calendar } from './calendar/calendar';
import { Library } from './library/library';
import { Paths } from './library/paths';
import { PieceScreen } from './piece/piece-screen';
import { Reports } from './reports/reports';
import { queryClient } from './server/queries';
import { Shell } from './shell/shell';
import { Spreadsheets } from './spreadsheets/spreadsheets';
import { colours, theme } from './ui/theme';

const router = createBrowserRouter(
  [
    {
      Component: Shell,
      children: [
        { path: 'calendar', Component: Calendar },
        { path: 'paths', Component: Paths },
        { path: 'library', Component: Library },
        { path: 'spreadsheets', Component: Spreadsheets },
        { path: 'reports', Component: Reports },
        { path: ':section/:kind/:key', Component: PieceScreen },
        ...['', '*'].map((path) => ({ path, element: <Navigate to="/calendar" replace /> })),
      ],
    },
  ],
  { basename: '/editor' },
);

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(
    <StrictMode>
      <MantineProvider theme={theme} cssVariablesResolver={colours} defaultColorScheme="auto">
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
      </MantineProvider>
    </StrictMode>,
  );
}
