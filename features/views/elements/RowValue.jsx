import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme.js';
import PageReading from './PageReading';
import PageText from './PageText';
import PointName from './PointName';
import StatusLine from './StatusLine';
import ValueCard from './ValueCard';

export default function RowValue({ element, display }) {
    return (
        <ValueCard display={display} style={styles.row}>
            <View style={styles.labels}>
                <PageText ellipsizeMode={element.text ? 'tail' : 'head'}>{display.label}</PageText>
                <PointName name={element.pointName && display.ownName} />
            </View>
            <View style={styles.reading}>
                <PageReading display={display} variant="headline" />
                {display.statuses.length > 0 && <StatusLine display={display} />}
            </View>
        </ValueCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 0 },
    labels: { flex: 1 },
    reading: { maxWidth: '60%', alignItems: 'flex-end' },
});
