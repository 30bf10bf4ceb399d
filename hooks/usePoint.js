import { useStore } from 'zustand';

import { useServices } from './useStores.js';

/**
 * Returns the latest Point with `isStale`, or undefined before its first read. A read that changes
 * nothing else does not render, so `readAt` is exact only while `isStale` is true.
 */
export function usePoint(ref) {
    return useStore(useServices().stores.points, ({ pointsByRef }) => pointsByRef[ref]);
}
