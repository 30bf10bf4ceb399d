import { millisecondsInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatShortTime } from '../wording/describeTimes.js';

const LABELLED_HOURS = [0, 6, 12, 18, 24];

function getLabelStyle(hour) {
    if (hour === 0) {
        return styles.firstLabel;
    }
    return hour === 24 ? styles.lastLabel : styles.middleLabel;
}

/** The hours of a DayBar or a time slider of the same width. */
export default function TimeAxis({ style }) {
    return (
        <View aria-hidden style={[styles.axis, style]}>
            {LABELLED_HOURS.map((hour) => (
                <AppText
                    key={hour}
                    variant="micro"
                    tone="muted"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                    style={getLabelStyle(hour)}
                >
                    {formatShortTime(hour * millisecondsInHour)}
                </AppText>
            ))}
        </View>
    );
}

// The middle labels start at 12.5%, which centres each of them on its hour.
const styles = StyleSheet.create({
    axis: { flexDirection: 'row' },
    firstLabel: { width: '15%', marginRight: '-2.5%' },
    middleLabel: { width: '25%', textAlign: 'center' },
    lastLabel: { width: '15%', marginLeft: '-2.5%', textAlign: 'right' },
});
