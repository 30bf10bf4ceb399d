import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, tone })`. A toast lies below an open sheet. */
export function useToast() {
    return useContext(ToastContext);
}
