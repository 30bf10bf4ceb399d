import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Reading from '../../components/Reading';
import { spacing, SPLIT_ROW_STYLE } from '../../constants/theme.js';
import { useLivePoints } from '../../hooks/useLivePoints.js';
import { usePoint } from '../../hooks/usePoint.js';
import { useValueFormat } from '../../hooks/useValueFormat.js';

/** The live value of the point behind an alarm. Without `onOpenPoint` it has no button. */
export default function SourceReading({ pointRef, sourceName, onOpenPoint }) {
    useLivePoints([pointRef]);
    const point = usePoint(pointRef);
    const format = useValueFormat(point);
    const value = point?.value ?? null;

    return (
        <Card style={styles.card}>
            <View accessible style={styles.reading}>
                <AppText tone="neutral">
                    {point?.name ?? sourceName} · {point?.isStale ? 'last value read' : 'now'}
                </AppText>
                <Reading
                    variant="largeReading"
                    text={point ? format.formatReading(value) : '–'}
                    unitSymbol={value === null ? null : format.unitSymbol}
                    tone={point?.isStale ? 'muted' : 'primary'}
                />
            </View>
            {onOpenPoint && (
                <Button
                    label="Open point"
                    icon="tune-variant"
                    variant="secondary"
                    isCompact
                    onPress={() => onOpenPoint(pointRef)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { ...SPLIT_ROW_STYLE, gap: spacing.md, padding: spacing.xl },
    reading: { flexShrink: 1 },
});
