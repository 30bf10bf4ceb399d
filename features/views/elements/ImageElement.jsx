import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../constants/theme.js';
import EquipmentSymbol from '../symbols/EquipmentSymbol';
import { useTargetPageTitle } from './ActionElement';
import PageText from './PageText';

/** An image that opens no point: a symbol, or else a panel with its text. It may link to a page. */
export default function ImageElement({ element, width, height, onOpenPage, style, hitSlop }) {
    const { symbol, text, targetPageId } = element;
    const targetPageTitle = useTargetPageTitle(element);
    const content = symbol ? (
        <EquipmentSymbol element={element} width={width} height={height} />
    ) : (
        <Card style={styles.panel}>
            <Icon name="image-outline" tone="muted" />
            <PageText variant="caption" tone="muted">
                {text}
            </PageText>
        </Card>
    );
    if (targetPageId) {
        return (
            <Touchable
                role="link"
                label={text || targetPageTitle}
                onPress={() => onOpenPage(targetPageId)}
                hitSlop={hitSlop}
                style={style}
            >
                {content}
            </Touchable>
        );
    }
    const accessibilityProps = text
        ? { accessible: true, role: 'img', 'aria-label': text }
        : { 'aria-hidden': true };
    return (
        <View style={[styles.decoration, style]} {...accessibilityProps}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    decoration: { pointerEvents: 'none' },
    panel: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: 0 },
});
