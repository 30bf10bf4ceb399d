import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, content, confirmLabel, cancelLabel, isDestructive })`, which
 * opens a dialog and resolves to true when the user confirms. `content` is an optional element;
 * an optional `alternative` ({ label, onPress }) is a third button, which also cancels.
 */
export function useConfirm() {
    return useContext(ConfirmContext);
}
