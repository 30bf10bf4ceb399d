import { useRouter } from 'expo-router';

/** Returns a function that goes back to the controller list, which ends the session after asking. */
export function useDisconnect() {
    const router = useRouter();
    return () => router.dismissTo('/');
}
