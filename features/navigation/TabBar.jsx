import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import BrandDisc from '../../components/BrandDisc';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing, withAlpha } from '../../constants/theme.js';
import TabItem from './TabItem';
import { useTabs } from './useTabs.js';

const FADE_COLORS = [withAlpha(colors.background, 0), colors.background];

/** The phone's floating capsule. The disc in the middle opens the equipment view. */
export default function TabBar({ state, navigation, insets }) {
    const { equipment, schedules, trends, alarms, settings } = useTabs({ state, navigation });
    return (
        <View
            style={[
                styles.container,
                { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) },
            ]}
        >
            <LinearGradient colors={FADE_COLORS} style={styles.fade} />
            <View role="tablist" style={styles.bar}>
                <View style={styles.capsule} />
                <TabItem {...schedules} style={styles.item} />
                <TabItem {...trends} style={styles.item} />
                <Touchable
                    role="tab"
                    label={equipment.title}
                    aria-selected={equipment.isSelected}
                    onPress={equipment.onPress}
                >
                    <BrandDisc size={sizes.tabBarDisc} />
                </Touchable>
                <TabItem {...alarms} style={styles.item} />
                <TabItem {...settings} style={styles.item} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.background,
    },
    fade: {
        position: 'absolute',
        top: -spacing.lg,
        left: 0,
        right: 0,
        height: spacing.lg,
        pointerEvents: 'none',
    },
    bar: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.sm,
    },
    capsule: {
        position: 'absolute',
        top: (sizes.tabBarDisc - sizes.tabBarHeight) / 2,
        left: 0,
        right: 0,
        height: sizes.tabBarHeight,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    item: { flex: 1, height: sizes.tabBarHeight },
});
