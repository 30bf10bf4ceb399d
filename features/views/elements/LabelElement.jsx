import { StyleSheet, View } from 'react-native';

import { typography } from '../../../constants/theme.js';
import PageText from './PageText';

/** Text that wraps to as many lines as `height` holds, or freely without one. */
export default function LabelElement({ element, height, style }) {
    const isHeading = element.style === 'heading';
    const lineCount = height && Math.max(1, Math.floor(height / typography.body.lineHeight));
    return (
        <View style={[styles.label, isHeading && styles.heading, style]}>
            <PageText
                variant={isHeading ? 'section' : 'body'}
                tone={isHeading ? 'muted' : 'neutral'}
                role={isHeading ? 'heading' : undefined}
                numberOfLines={lineCount}
                style={{ textAlign: element.align ?? 'left' }}
            >
                {element.text}
            </PageText>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { justifyContent: 'center', pointerEvents: 'none' },
    heading: { justifyContent: 'flex-end' },
});
