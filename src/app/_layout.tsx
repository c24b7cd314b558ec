export { RootLayout as default } from '@/components/shell/root-layout';

/** A sheet that is opened by a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
