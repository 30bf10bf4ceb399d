import { StyleSheet } from 'react-native';

import PageText from './PageText';

/** A point's own name. A long one loses its start, which the points of one unit usually share. */
export default function PointName({ name, style }) {
    if (!name) {
        return null;
    }
    return (
        <PageText variant="micro" tone="muted" ellipsizeMode="head" style={[styles.name, style]}>
            {name}
        </PageText>
    );
}

const styles = StyleSheet.create({
    // The margin separates the names of adjacent readings.
    name: { maxWidth: '92%' },
});
