import RequireSession from '../../components/RequireSession';
import ReviewProvider from '../../features/create-screens/ReviewProvider';
import AppStack from '../../features/navigation/AppStack';

export default function CreateScreensLayout() {
    return (
        <RequireSession>
            <ReviewProvider>
                <AppStack />
            </ReviewProvider>
        </RequireSession>
    );
}
