import LoginSheet from '../features/connect/LoginSheet';
import RootNavigator from '../features/navigation/RootNavigator';

export { default as ErrorBoundary } from '../features/navigation/CrashScreen';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
    return (
        <RootNavigator>
            <LoginSheet />
        </RootNavigator>
    );
}
