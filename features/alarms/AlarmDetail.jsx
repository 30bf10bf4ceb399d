import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import IconDisc from '../../components/IconDisc';
import RowGroup from '../../components/RowGroup';
import ScrollArea from '../../components/ScrollArea';
import { AlarmState } from '../../constants/alarms.js';
import { sizes, spacing } from '../../constants/theme.js';
import { useControllerClock } from '../../hooks/useControllerClock.js';
import { formatDayAndTime } from '../../utils/formatTime.js';
import { formatAlarmTime, getAlarmIcon, getAlarmTone } from './alarmAppearance.js';
import { isAcknowledgeable } from './alarmListRules.js';
import AlarmStatus from './AlarmStatus';
import SourceReading from './SourceReading';

const MIN_HEADING_WIDTH_PT = 320;

function listDetails(alarm, nowWallClockMs) {
    const formatInstant = (wallClockMs) =>
        wallClockMs === null ? null : formatDayAndTime(wallClockMs, nowWallClockMs);
    return [
        ['Occurred', formatInstant(alarm.occurredWallClockMs) ?? formatAlarmTime(alarm)],
        ['Returned to normal', formatInstant(alarm.returnedWallClockMs)],
        ['Source', alarm.sourceName],
        ['Object', alarm.sourceRef],
        ['Priority', alarm.priority],
        ['Note', alarm.state === AlarmState.ACTIVE_ACKED ? alarm.ackNote : null],
    ].filter(([, value]) => value !== null);
}

/** The selected alarm in a tablet's detail pane. It takes the props of AlarmRow. */
export default function AlarmDetail({ alarm, isConnected, onOpenPoint, onAcknowledge }) {
    const clock = useControllerClock();
    const tone = getAlarmTone(alarm);
    return (
        <ScrollArea>
            <Card tone={tone === 'neutral' ? undefined : tone} style={styles.card}>
                <View style={styles.heading}>
                    <IconDisc
                        icon={getAlarmIcon(alarm)}
                        tone={tone}
                        size={sizes.largeTouchTarget}
                    />
                    <View style={styles.titles}>
                        <AppText variant="title" role="heading">
                            {alarm.message}
                        </AppText>
                        <AlarmStatus alarm={alarm} />
                    </View>
                </View>
                {onAcknowledge && isAcknowledgeable(alarm) && (
                    <Button
                        label="Acknowledge"
                        accessibilityLabel={`Acknowledge ${alarm.message}`}
                        icon="check"
                        isDisabled={!isConnected}
                        onPress={() => onAcknowledge([alarm])}
                        style={styles.button}
                    />
                )}
            </Card>
            {alarm.pointRef !== null && (
                <SourceReading
                    pointRef={alarm.pointRef}
                    sourceName={alarm.sourceName}
                    onOpenPoint={onOpenPoint}
                />
            )}
            <RowGroup>
                {listDetails(alarm, clock.getWallClockMs()).map(([label, value]) => (
                    <DetailRow key={label} label={label} value={value} />
                ))}
            </RowGroup>
        </ScrollArea>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.lg,
        padding: spacing.xl,
    },
    heading: {
        flexGrow: 100,
        flexShrink: 1,
        flexBasis: MIN_HEADING_WIDTH_PT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
    },
    // Keeps its size beside the heading, and fills a line of its own.
    button: { flexGrow: 1 },
    titles: { flexShrink: 1, gap: spacing.xs },
});
