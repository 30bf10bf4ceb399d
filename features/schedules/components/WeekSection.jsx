import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ScrollArea from '../../../components/ScrollArea';
import SectionLabel from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme.js';
import { listChangedDays } from '../../../services/controller/schedules/compareSchedules.js';
import { formatCount } from '../../../utils/numbers.js';
import { setDayEntries } from '../editing/editSchedule.js';
import { DAY_NAMES } from '../wording/describePeriod.js';
import CopyDaySheet from './CopyDaySheet';
import EntryList from './EntryList';
import WeekGrid from './WeekGrid';

/** The week's grid, and the entries of its selected day, below `header`. */
export default function WeekSection({
    header,
    editor,
    display,
    nowWallClockMs,
    selectedDay,
    onSelectDay,
}) {
    const { draft, original, problems, query, setDraft } = editor;
    const [isCopying, setIsCopying] = useState(false);
    const scrollViewRef = useRef(null);
    const gridOffsetRef = useRef(0);
    const { entries } = draft.weekly[selectedDay];
    const defaultText = display.formatValue(draft.defaultValue);

    /** Also moves the grid to the top, so that the day's entries show on a small phone. */
    function selectDay(day) {
        onSelectDay(day);
        scrollViewRef.current.scrollTo({ y: gridOffsetRef.current });
    }

    function copyEntries(days) {
        setDraft(setDayEntries(draft, days, entries));
        setIsCopying(false);
    }

    return (
        <ScrollArea ref={scrollViewRef} isRefreshing={query.isRefreshing} onRefresh={query.refresh}>
            {header}
            <View onLayout={({ nativeEvent }) => (gridOffsetRef.current = nativeEvent.layout.y)}>
                <WeekGrid
                    schedule={draft}
                    display={display}
                    nowWallClockMs={nowWallClockMs}
                    selectedDay={selectedDay}
                    changedDays={listChangedDays(draft, original)}
                    invalidDays={problems.map(({ day }) => day)}
                    onSelectDay={selectDay}
                />
            </View>
            <Card style={styles.day}>
                <SectionLabel
                    title={DAY_NAMES[selectedDay]}
                    note={formatCount(entries.length, 'entry', 'entries')}
                />
                <EntryList
                    title={DAY_NAMES[selectedDay]}
                    entries={entries}
                    problems={problems.filter(({ day }) => day === selectedDay)}
                    editor={editor}
                    display={display}
                    defaultText={defaultText}
                    emptyText={`${defaultText} all day.`}
                    onChange={(newEntries) =>
                        setDraft(setDayEntries(draft, [selectedDay], newEntries))
                    }
                >
                    <Button
                        label="Copy to…"
                        icon="content-copy"
                        variant="secondary"
                        isCompact
                        isDisabled={editor.isLocked}
                        onPress={() => setIsCopying(true)}
                    />
                </EntryList>
            </Card>
            {isCopying && (
                <CopyDaySheet
                    weekly={draft.weekly}
                    sourceDay={selectedDay}
                    onSubmit={copyEntries}
                    onClose={() => setIsCopying(false)}
                />
            )}
        </ScrollArea>
    );
}

const styles = StyleSheet.create({
    day: { gap: spacing.xs },
});
