import { router } from 'expo-router';

/** Closes the current screen or sheet. One that was opened by a link has nothing beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
