import { useRouter } from 'expo-router';

import ConnectionBanner from './ConnectionBanner';
import ConnectionStatus from './ConnectionStatus';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/**
 * A Screen of the open session, with the connection's state in its header and above its content.
 * A tab has a large title; any other screen has a back button. `actions` go in the header.
 */
export default function SessionScreen({ title, isTab = false, actions, children, ...screenProps }) {
    const router = useRouter();
    const status = <ConnectionStatus showsName />;
    const headerProps = isTab
        ? { eyebrow: status }
        : { subtitle: status, onBack: () => router.back() };
    const header = (
        <ScreenHeader title={title} {...headerProps}>
            {actions}
        </ScreenHeader>
    );

    return (
        <Screen header={header} {...screenProps}>
            <ConnectionBanner />
            {children}
        </Screen>
    );
}
