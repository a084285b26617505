import { router } from 'expo-router';

/** A screen that a notification or a link opened has nothing below it, so it returns to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
