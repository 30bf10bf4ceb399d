import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useSessionStore } from '../../hooks/useStores.js';

function getEntry({ hasView, needsReview }) {
    if (hasView) {
        return {
            title: 'My screens',
            subtitle: 'Equipment, schedules and trends',
            route: '/site/equipment',
        };
    }
    if (needsReview) {
        return {
            title: 'Review my screens',
            subtitle: 'They were made for another controller',
            route: '/create-screens',
        };
    }
    return {
        title: 'Create screens',
        subtitle: 'Build them from this controller’s points',
        route: '/create-screens',
    };
}

/** The one entry that leaves System Screens. */
export default function CreatedScreensEntry() {
    const router = useRouter();
    const hasView = useSessionStore((session) => session.view !== null);
    const needsReview = useSessionStore((session) => session.createdScreens !== null);
    const { route, ...rowProps } = getEntry({ hasView, needsReview });
    return (
        <Card tone="accent" style={styles.card}>
            <ListRow
                icon={hasView ? 'view-dashboard-outline' : 'auto-fix'}
                tone="accent"
                onPress={() => router.navigate(route)}
                {...rowProps}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
});
