import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme.js';

/** The card behind a tile or row. It is tinted while the live value is overridden. */
export default function ValueCard({ display, style, children }) {
    const isOverridden = display.isLive && display.statuses.some(({ tone }) => tone === 'accent');
    return (
        <Card tone={isOverridden ? 'accent' : undefined} style={[styles.card, style]}>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, paddingHorizontal: spacing.tile },
});
