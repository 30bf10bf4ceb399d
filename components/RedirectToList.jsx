import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the controller list. Redirect would put a second list on the stack. */
export default function RedirectToList() {
    const router = useRouter();
    useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
    return null;
}
