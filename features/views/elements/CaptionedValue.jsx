import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../../constants/theme.js';
import { TEXT_TONES } from '../symbols/symbolColors.js';
import PageReading from './PageReading';
import PageText from './PageText';
import PointName from './PointName';
import StatusIcons from './StatusIcons';

const ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' };
const TEXT_VARIANTS = {
    hero: { caption: 'caption', reading: 'largeReading' },
    compact: { caption: 'micro', reading: 'headline' },
    inline: { caption: 'caption', reading: 'bodyStrong' },
};
const NARROW_WIDTH_PT = 100;

function getReadingTone(element, { point, statuses }) {
    if (statuses.length > 0) {
        return statuses[0].tone;
    }
    return element.tone && point.value > 0 ? TEXT_TONES[element.tone] : 'primary';
}

/** A value without a card, in the style hero, compact or inline. */
export default function CaptionedValue({ element, display, styleName, width }) {
    const variants = TEXT_VARIANTS[styleName];
    const isNarrow = width < NARROW_WIDTH_PT;
    const isNarrowState = isNarrow && display.isStateText;
    const reading = (
        <PageReading
            display={display}
            variant={isNarrowState ? 'captionStrong' : variants.reading}
            tone={getReadingTone(element, display)}
            unitSymbol={isNarrow ? display.unitSymbol.replace(' w.c.', '') : display.unitSymbol}
        />
    );
    const isInline = styleName === 'inline';
    return (
        <View style={[styles.value, { alignItems: ALIGNMENTS[element.align ?? 'left'] }]}>
            <View style={[styles.captionLine, isInline && styles.inlineLine]}>
                <PageText
                    variant={variants.caption}
                    tone={styleName === 'compact' ? 'muted' : 'neutral'}
                    style={styles.caption}
                >
                    {display.label}
                </PageText>
                <StatusIcons statuses={display.statuses} />
                {isInline && <View style={styles.reading}>{reading}</View>}
            </View>
            {!isInline && (
                <View style={[styles.reading, isNarrowState && styles.state]}>{reading}</View>
            )}
            <PointName name={element.pointName && display.ownName} />
        </View>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, justifyContent: 'center' },
    captionLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    inlineLine: { gap: spacing.xs },
    reading: { maxWidth: '100%' },
    // Keeps the smaller text of a state level with the numbers beside it.
    state: {
        paddingVertical: (typography.headline.lineHeight - typography.captionStrong.lineHeight) / 2,
    },
    caption: { flexShrink: 1 },
});
