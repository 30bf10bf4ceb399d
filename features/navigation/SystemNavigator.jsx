import RequireSession from '../../components/RequireSession';
import AppStack from './AppStack';
import { useDisconnectGuard } from './useDisconnectGuard';

export default function SystemNavigator() {
    useDisconnectGuard(true);
    return (
        <RequireSession>
            <AppStack />
        </RequireSession>
    );
}
