import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, getTintStyle, radii, sizes, spacing } from '../../../constants/theme.js';
import { useOpenPoint } from '../../../hooks/useOpenPoint.js';
import { useSessionStore } from '../../../hooks/useStores.js';
import PageText, { countTextLines } from './PageText';

/** Returns the title of the page that an element opens. */
export function useTargetPageTitle({ targetPageId }) {
    return useSessionStore(
        (session) => session.view?.pages.find(({ id }) => id === targetPageId)?.title,
    );
}

/** A link, or a button. A button with a point only opens Point Detail with its value filled in. */
export default function ActionElement({ element, height, onOpenPage, style, ...touchableProps }) {
    const openPoint = useOpenPoint();
    const canWrite = useSessionStore((session) => session.canWrite);
    const targetPageTitle = useTargetPageTitle(element);
    const { kind, text, pointRef, value, targetPageId } = element;
    const opensPoint = kind === 'button' && pointRef !== null;
    const label = text || (opensPoint ? pointRef : targetPageTitle);
    return (
        <Touchable
            role={opensPoint ? 'button' : 'link'}
            label={label}
            isDisabled={opensPoint && !canWrite}
            onPress={() => (opensPoint ? openPoint(pointRef, { value }) : onOpenPage(targetPageId))}
            style={[styles.action, opensPoint ? styles.button : styles.link, style]}
            {...touchableProps}
        >
            {opensPoint && <Icon name="gesture-tap" tone="accent" size={sizes.compactIcon} />}
            <PageText
                variant="captionStrong"
                tone={opensPoint ? 'accent' : 'primary'}
                numberOfLines={countTextLines(height, 'captionStrong')}
                style={styles.label}
            >
                {label}
            </PageText>
            {!opensPoint && <Icon name="chevron-right" tone="muted" size={sizes.compactIcon} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.tile,
        borderWidth: 1,
    },
    button: { ...getTintStyle('accent'), justifyContent: 'center', borderRadius: radii.pill },
    link: {
        justifyContent: 'space-between',
        borderRadius: radii.smallCard,
        borderColor: colors.border,
        backgroundColor: colors.fill,
    },
    label: { flexShrink: 1 },
});
