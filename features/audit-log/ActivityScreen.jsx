import { millisecondsInMinute } from 'date-fns/constants';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RedirectToList from '../../components/RedirectToList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import VirtualList from '../../components/VirtualList';
import { spacing } from '../../constants/theme.js';
import { useControllerDocument } from '../../hooks/useControllerDocument.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useControllersStore, useServices } from '../../hooks/useStores.js';
import { useToast } from '../../hooks/useToast.js';
import { MAX_AUDIT_ENTRY_COUNT } from '../../services/session/commands/createAuditLog.js';
import { AUDIT_LOG_DOCUMENT } from '../../services/storage/documents.js';
import { formatDay } from '../../utils/formatTime.js';
import { getPhoneWallClockMs } from '../../utils/wallClock.js';
import ActivityCard from './ActivityCard';
import { formatActivityText } from './formatActivityText.js';

const DAY_LABEL_REFRESH_MS = millisecondsInMinute;
const LIMIT_NOTICE = `This phone keeps the latest ${MAX_AUDIT_ENTRY_COUNT} entries for each controller, in the controller’s units. Changes made elsewhere are not listed.`;

function ListPlaceholder({ isLoading, error, reload, onBack }) {
    if (isLoading || error) {
        return <QueryPlaceholder subject="the activity" error={error} onRetry={reload} />;
    }
    return (
        <Placeholder
            icon="history"
            title="No activity yet"
            message="Writes, releases, schedule saves and acknowledgements made from this phone appear here."
        >
            <Button label="Go back" variant="secondary" onPress={onBack} />
        </Placeholder>
    );
}

export default function ActivityScreen() {
    const router = useRouter();
    const { controllerId } = useLocalSearchParams();
    const { shareText } = useServices();
    const showToast = useToast();
    const controller = useControllersStore(({ controllers }) =>
        controllers.find(({ id }) => id === controllerId),
    );
    const { data: entries, ...loading } = useControllerDocument(AUDIT_LOG_DOCUMENT, controller?.id);
    const nowWallClockMs = getPhoneWallClockMs(useCurrentTime(DAY_LABEL_REFRESH_MS));

    if (!controller) {
        return <RedirectToList />;
    }

    const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
    const getDayLabel = (entry) => formatDay(getPhoneWallClockMs(entry.recordedAt), nowWallClockMs);

    function shareActivity() {
        shareText(formatActivityText(controller, entries)).catch(() =>
            showToast({ message: 'The activity could not be shared. Try again.', tone: 'alarm' }),
        );
    }

    function renderItem({ item, index }) {
        const dayLabel = getDayLabel(item);
        const isFirstOfDay = index === 0 || dayLabel !== getDayLabel(entries[index - 1]);
        return (
            <View style={styles.item}>
                {isFirstOfDay && <SectionLabel title={dayLabel} />}
                <ActivityCard entry={item} />
            </View>
        );
    }

    const hasEntries = entries.length > 0;
    const header = (
        <ScreenHeader title="Activity" subtitle={controller.name} onBack={goBack}>
            {hasEntries && (
                <IconButton icon="share-variant" label="Share activity" onPress={shareActivity} />
            )}
        </ScreenHeader>
    );
    const limitNotice = (
        <AppText variant="caption" tone="muted" isCentered>
            {LIMIT_NOTICE}
        </AppText>
    );

    return (
        <Screen header={header}>
            <VirtualList
                data={entries}
                renderItem={renderItem}
                ListEmptyComponent={<ListPlaceholder {...loading} onBack={goBack} />}
                ListFooterComponent={hasEntries ? limitNotice : null}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.md },
});
