import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns `openPoint(ref, { label, value })`, which opens Point Detail. `value`, in the
 * controller's units, fills in the new value and sends nothing.
 */
export function useOpenPoint() {
    const router = useRouter();
    return useCallback(
        (ref, { label, value } = {}) =>
            router.navigate({
                pathname: '/site/point',
                params: { ref, label: label ?? '', value: value ?? '' },
            }),
        [router],
    );
}
