import { useEffect } from 'react';

import Button from '../../components/Button';
import Placeholder from '../../components/Placeholder';
import Screen from '../../components/Screen';
import { ErrorCode } from '../../constants/errorCodes.js';
import { useServices } from '../../hooks/useStores.js';

/** The error boundary. It ends the session, so that nothing is sent while no screen shows it. */
export default function CrashScreen({ error, retry }) {
    const { session, diagnostics } = useServices();

    useEffect(() => {
        session.disconnect();
        diagnostics.send({ errorCode: error.code ?? ErrorCode.UNEXPECTED });
    }, [session, diagnostics, error]);

    return (
        <Screen>
            <Placeholder
                icon="alert-circle-outline"
                tone="alarm"
                title="Something went wrong"
                message="Plenum has disconnected. Your saved controllers are safe, and any overrides are still in place."
            >
                <Button label="Restart Plenum" icon="restart" onPress={retry} />
            </Placeholder>
        </Screen>
    );
}
