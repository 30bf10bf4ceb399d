import { useCallback, useRef, useState } from 'react';

import { ConfirmContext } from '../hooks/useConfirm.js';
import ConfirmDialog from './ConfirmDialog';

export default function ConfirmProvider({ children }) {
    const [dialogProps, setDialogProps] = useState(null);
    const resolveRef = useRef(null);

    const confirm = useCallback((props) => {
        // A newer question cancels the open one, so that no caller waits forever.
        resolveRef.current?.(false);
        setDialogProps(props);
        return new Promise((resolve) => {
            resolveRef.current = resolve;
        });
    }, []);

    function handleAnswer(isConfirmed) {
        setDialogProps(null);
        resolveRef.current(isConfirmed);
    }

    return (
        <ConfirmContext value={confirm}>
            {children}
            {dialogProps && <ConfirmDialog {...dialogProps} onAnswer={handleAnswer} />}
        </ConfirmContext>
    );
}
