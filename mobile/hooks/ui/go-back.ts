import { router } from 'expo-router';

/** Leaves the screen. One that a link opened has nothing behind it, and gives way to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
