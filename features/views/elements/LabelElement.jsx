import { StyleSheet, View } from 'react-native';

import PageText, { countTextLines } from './PageText';

/** Text that wraps to as many lines as `height` holds, or freely without one. */
export default function LabelElement({ element, height, style }) {
    const isHeading = element.style === 'heading';
    const variant = isHeading ? 'section' : 'body';
    return (
        <View style={[styles.label, isHeading && styles.heading, style]}>
            <PageText
                variant={variant}
                tone={isHeading ? 'muted' : 'neutral'}
                role={isHeading ? 'heading' : undefined}
                numberOfLines={countTextLines(height, variant)}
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
