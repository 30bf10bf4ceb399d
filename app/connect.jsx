import RequireSession from '../components/RequireSession';
import ConnectScreen from '../features/connect/ConnectScreen';

export default function ConnectRoute() {
    return (
        <RequireSession>
            <ConnectScreen />
        </RequireSession>
    );
}
