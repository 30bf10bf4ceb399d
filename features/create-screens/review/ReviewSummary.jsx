import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme.js';
import { useSessionStore } from '../../../hooks/useStores.js';
import { formatCount, formatInteger } from '../../../utils/numbers.js';
import { indexRoles } from '../draft/readDraft.js';

function Statistic({ count, label }) {
    return (
        <View accessible aria-label={`${label}: ${count}`} style={styles.statistic}>
            <AppText variant="reading">{formatInteger(count)}</AppText>
            <AppText variant="caption" tone="neutral">
                {label}
            </AppText>
        </View>
    );
}

/** What the scan found, and what changed since the screens were saved. */
export default function ReviewSummary({ draft }) {
    const needsReview = useSessionStore(({ createdScreens }) => createdScreens?.needsReview);
    const assignedCount = indexRoles(draft).size;
    return (
        <>
            {needsReview && (
                <Banner
                    tone="warning"
                    title="Made for another controller"
                    message="Check every role against this controller, or start over, before you save."
                />
            )}
            {draft.hasLostChoices && (
                <Banner
                    tone="warning"
                    message="Your earlier choices could not be read. These roles are a fresh match."
                />
            )}
            {draft.missingPointCount > 0 && (
                <Banner
                    message={`The controller no longer has ${formatCount(draft.missingPointCount, 'point')} from your screens.`}
                />
            )}
            <Card style={styles.card}>
                <View style={styles.statistics}>
                    <Statistic count={draft.units.length} label="Equipment" />
                    <Statistic count={assignedCount} label="With a role" />
                    <Statistic count={draft.points.length - assignedCount} label="Other points" />
                </View>
                <AppText variant="caption" tone="neutral">
                    {draft.units.length > 0
                        ? 'Roles are matched from point names, so check them before you save. Other points go on pages of their own.'
                        : 'These names do not say what the equipment is. Every point still gets a tile, and you can add equipment yourself.'}
                </AppText>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    statistic: { flexGrow: 1 },
});
