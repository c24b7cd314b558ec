import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';

import type { App } from '@/stores/app-stores';

export const AppContext = createContext<App | null>(null);

export function AppProvider({ app, children }: { app: App; children: ReactNode }): ReactElement {
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.context.queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
