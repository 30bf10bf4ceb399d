import { StyleSheet, View } from 'react-native';

import BrandDisc from '../../components/BrandDisc';
import { colors, radii, sizes, spacing, withAlpha } from '../../constants/theme.js';
import { useDisconnect } from '../../hooks/useDisconnect.js';
import TabItem from './TabItem';
import { useTabs } from './useTabs.js';

const LOGO_SIZE_PT = 52;
const ITEM_HEIGHT_PT = 64;

function SidebarItem(tabProps) {
    return (
        <TabItem {...tabProps} style={[styles.item, tabProps.isSelected && styles.selectedItem]} />
    );
}

/** The tablet's counterpart of TabBar. */
export default function Sidebar({ state, navigation, insets }) {
    const { equipment, schedules, trends, alarms, settings } = useTabs({ state, navigation });
    const disconnect = useDisconnect();
    const safeAreaStyle = {
        width: sizes.sidebarWidth + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top + spacing.xl,
        paddingBottom: insets.bottom + spacing.lg,
    };
    return (
        <View role="tablist" style={[styles.sidebar, safeAreaStyle]}>
            <BrandDisc size={LOGO_SIZE_PT} />
            <View style={styles.mainItems}>
                <SidebarItem {...equipment} />
                <SidebarItem {...schedules} />
                <SidebarItem {...trends} />
                <SidebarItem {...alarms} />
            </View>
            <SidebarItem
                role="button"
                title="Controllers"
                icon="swap-horizontal"
                onPress={disconnect}
            />
            <SidebarItem {...settings} />
        </View>
    );
}

const styles = StyleSheet.create({
    sidebar: {
        alignItems: 'center',
        gap: spacing.sm,
        borderRightWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    mainItems: { flex: 1, gap: spacing.sm, paddingTop: spacing.lg },
    item: {
        width: sizes.sidebarWidth - spacing.sm,
        height: ITEM_HEIGHT_PT,
        borderRadius: radii.smallCard,
    },
    selectedItem: { backgroundColor: withAlpha(colors.accent, 0.25) },
});
