export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';
export { TabsLayout as default } from '@/components/shell/tabs-layout';
