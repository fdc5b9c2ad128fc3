import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { cache } from './api/cache';
import { artUrl } from './kit/Art';
import { Office } from './shell/Office';
import { readableColours, theme } from './shell/theme';

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <link rel="icon" href={artUrl('logo')} />
    <MantineProvider theme={theme} cssVariablesResolver={readableColours} forceColorScheme="light">
      <Notifications position="bottom-left" />
      <QueryClientProvider client={cache}>
        <BrowserRouter basename="/office">
          <Office />
        </BrowserRouter>
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
