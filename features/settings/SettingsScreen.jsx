import { millisecondsInSecond } from 'date-fns/constants';

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import OptionSelector from '../../components/OptionSelector';
import Reading from '../../components/Reading';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollArea from '../../components/ScrollArea';
import SectionLabel from '../../components/SectionLabel';
import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import { useControllersStore, usePreferencesStore, useServices } from '../../hooks/useStores.js';
import { useShowError, useToast } from '../../hooks/useToast.js';
import { STALE_AFTER_MS } from '../../services/session/createPointCache.js';
import { MAX_REFRESH_SEC, MIN_REFRESH_SEC } from '../../services/storage/documents.js';
import { formatDuration } from '../../utils/formatTime.js';
import SettingCard from './SettingCard';
import WritePrioritySetting from './WritePrioritySetting';

const TEMPERATURE_OPTIONS = [
    { value: 'controller', label: 'Controller' },
    { value: 'fahrenheit', label: '°F' },
    { value: 'celsius', label: '°C' },
];

export default function SettingsScreen({ onBack }) {
    const { appVersion } = useServices();
    const showToast = useToast();
    const showError = useShowError();
    const { writePriority, refreshSec, tempUnits, diagnosticsOn, updatePreferences } =
        usePreferencesStore((preferences) => preferences);
    const clearViewCache = useControllersStore((store) => store.clearViewCache);
    const staleAfter = formatDuration(STALE_AFTER_MS);
    const isSlowerThanStale = refreshSec * millisecondsInSecond >= STALE_AFTER_MS;

    function savePreferences(patch) {
        updatePreferences(patch).catch(showError);
    }

    function clearCachedViews() {
        clearViewCache().then(
            () => showToast({ message: 'Cached view files cleared.' }),
            showError,
        );
    }

    return (
        <Screen
            header={
                <ScreenHeader
                    eyebrow={onBack ? undefined : 'Plenum'}
                    title="Settings"
                    onBack={onBack}
                />
            }
        >
            <ScrollArea>
                <SectionLabel title="Commands" />
                <WritePrioritySetting
                    writePriority={writePriority}
                    onChange={(priority) => savePreferences({ writePriority: priority })}
                />

                <SectionLabel title="Live values" />
                <SettingCard
                    title="Refresh interval"
                    noteTone={isSlowerThanStale ? 'warning' : 'muted'}
                    note={
                        isSlowerThanStale
                            ? `Values turn grey ${staleAfter} after they are read, so they will look stale between refreshes.`
                            : 'How often the values on screen are read.'
                    }
                >
                    <Stepper
                        label="refresh interval"
                        canDecrease={refreshSec > MIN_REFRESH_SEC}
                        canIncrease={refreshSec < MAX_REFRESH_SEC}
                        onStep={(direction) =>
                            savePreferences({ refreshSec: refreshSec + direction })
                        }
                    >
                        <Reading text={String(refreshSec)} unitSymbol="seconds" />
                    </Stepper>
                </SettingCard>
                <SettingCard
                    title="Temperature units"
                    note="Changes what you see and type. The controller keeps its own units."
                >
                    <OptionSelector
                        label="Temperature units"
                        options={TEMPERATURE_OPTIONS}
                        value={tempUnits}
                        onChange={(value) => savePreferences({ tempUnits: value })}
                    />
                </SettingCard>

                <SectionLabel title="This device" />
                <RowGroup>
                    <SwitchRow
                        title="Anonymous diagnostics"
                        subtitle="Only the app version, screen name and error code. Never addresses, names, values or logins."
                        isOn={diagnosticsOn}
                        onChange={(isOn) => savePreferences({ diagnosticsOn: isOn })}
                    />
                    <ListRow
                        title="Clear cached view files"
                        subtitle="They load again at the next connection. Screens that you created are kept."
                        onPress={clearCachedViews}
                    />
                </RowGroup>
                <AppText variant="caption" tone="muted" isCentered>
                    Plenum {appVersion}
                </AppText>
            </ScrollArea>
        </Screen>
    );
}
