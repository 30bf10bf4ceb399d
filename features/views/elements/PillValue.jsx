import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import { getTintStyle, radii, sizes, spacing } from '../../../constants/theme.js';
import PageText from './PageText';
import PointName from './PointName';

const STATE_APPEARANCES = [
    { pattern: /^cool/i, icon: 'snowflake', tone: 'cooling' },
    { pattern: /^heat/i, icon: 'fire', tone: 'heating' },
    { pattern: /^econ/i, icon: 'leaf', tone: 'normal' },
    { pattern: /^(vent|fan)/i, icon: 'fan', tone: 'information' },
    { pattern: /^occ/i, icon: 'account', tone: 'normal' },
    { pattern: /^unocc/i, icon: 'account-off', tone: 'neutral' },
    { pattern: /^(on|run|running)$/i, icon: 'play-circle', tone: 'normal' },
    { pattern: /^(off|stop|stopped)$/i, icon: 'stop-circle', tone: 'neutral' },
];
const DEFAULT_APPEARANCE = { icon: 'circle-medium', tone: 'neutral' };

/** The state of a point as a word. An abnormal status replaces the state's icon and colour. */
export default function PillValue({ element, display }) {
    const { icon, tone } =
        display.statuses[0] ??
        STATE_APPEARANCES.find(({ pattern }) => pattern.test(display.text)) ??
        DEFAULT_APPEARANCE;
    return (
        <View style={styles.value}>
            <View style={[styles.pill, getTintStyle(tone)]}>
                <Icon name={icon} tone={tone} size={sizes.tinyIcon} />
                <PageText variant="label" tone={tone} adjustsFontSizeToFit style={styles.text}>
                    {`${display.text} ${display.unitSymbol}`.trim()}
                </PageText>
            </View>
            <PointName
                name={element.pointName && (display.ownName ?? display.label)}
                style={styles.name}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        padding: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 1,
    },
    text: { flexShrink: 1 },
    name: { alignSelf: 'center' },
});
