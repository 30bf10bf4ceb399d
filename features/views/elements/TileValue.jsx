import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import { sizes, spacing } from '../../../constants/theme.js';
import { getPointIcon } from '../../../utils/pointStatus.js';
import PageReading from './PageReading';
import PageText from './PageText';
import PointName from './PointName';
import StatusLine from './StatusLine';
import ValueCard from './ValueCard';

/** Estimates that decide whether the label leaves room for the icon. */
const CHARACTER_WIDTH_PT = 6.6;
const ICON_AND_PADDING_WIDTH_PT = 52;

export default function TileValue({ element, display, width }) {
    const { point, label } = display;
    const showsIcon = label.length * CHARACTER_WIDTH_PT <= width - ICON_AND_PADDING_WIDTH_PT;
    return (
        <ValueCard display={display} style={styles.tile}>
            <View>
                <View style={styles.header}>
                    <PageText
                        variant="caption"
                        tone="neutral"
                        ellipsizeMode={element.text ? 'tail' : 'head'}
                        style={styles.label}
                    >
                        {label}
                    </PageText>
                    {showsIcon && point && point.value !== null && (
                        <Icon
                            name={getPointIcon(point)}
                            tone={point.writable ? 'accent' : 'muted'}
                            size={sizes.compactIcon}
                        />
                    )}
                </View>
                <PointName name={element.pointName && display.ownName} />
            </View>
            <PageReading display={display} variant="reading" />
            <StatusLine display={display} />
        </ValueCard>
    );
}

const styles = StyleSheet.create({
    tile: { justifyContent: 'space-evenly', paddingVertical: spacing.tight },
    header: {
        minHeight: sizes.compactIcon,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
    },
    label: { flex: 1 },
});
