import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { spacing, SPLIT_ROW_STYLE } from '../../../constants/theme.js';
import PageReading from './PageReading';
import StatusLine from './StatusLine';
import ValueCard from './ValueCard';

/** A value in the list form of a page. It wraps, so no text is cut off at any text size. */
export default function ListValue({ display }) {
    return (
        <ValueCard display={display} style={styles.row}>
            <View style={styles.labels}>
                <AppText variant="bodyStrong">{display.label}</AppText>
                {display.ownName !== null && (
                    <AppText variant="caption" tone="muted">
                        {display.ownName}
                    </AppText>
                )}
                <StatusLine display={display} />
            </View>
            <PageReading display={display} variant="reading" />
        </ValueCard>
    );
}

const styles = StyleSheet.create({
    row: { ...SPLIT_ROW_STYLE, columnGap: spacing.md, paddingVertical: spacing.md },
    labels: { maxWidth: '100%', gap: spacing.xxs },
});
