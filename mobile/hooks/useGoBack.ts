import { useRouter } from 'expo-router';

/** Leaves the screen. One that a link opened has nothing behind it, and gives way to the start. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
