import { createContext, useContext } from 'react';

import { describeError } from '../utils/describeError.js';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, tone })`. A toast lies below an open sheet. */
export function useToast() {
    return useContext(ToastContext);
}

/** Returns `showError(error)`, which shows the error's description as a toast. */
export function useShowError() {
    const showToast = useToast();
    return (error) => showToast({ tone: 'alarm', message: describeError(error) });
}
