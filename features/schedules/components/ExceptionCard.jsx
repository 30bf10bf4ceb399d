import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { spacing, SPLIT_ROW_STYLE } from '../../../constants/theme.js';
import { listMissingExceptions } from '../../../services/controller/schedules/compareSchedules.js';
import { listIntervals } from '../../../services/controller/schedules/evaluateSchedule.js';
import { hasFixedDates } from '../../../services/controller/schedules/scheduleModel.js';
import { toIsoDate } from '../../../utils/wallClock.js';
import { setException } from '../editing/editSchedule.js';
import { describeCalendarDates, describePeriod } from '../wording/describePeriod.js';
import { describeIntervals } from '../wording/describeTimes.js';
import DayBar from './DayBar';
import EntryList from './EntryList';
import OutrankedNotice from './OutrankedNotice';
import TimeAxis from './TimeAxis';

const NULL_VALUE_TEXT = 'Weekly schedule';

function getIconName({ start, end, recurrence, calendarRef }) {
    if (calendarRef || recurrence) {
        return calendarRef ? 'calendar-multiple' : 'calendar-sync';
    }
    return start === end ? 'calendar-today' : 'calendar-range';
}

/** The exception at `index`: its dates and values, and its entries while `isExpanded`. */
export default function ExceptionCard({
    index,
    editor,
    display,
    nowWallClockMs,
    isExpanded,
    startsAdding,
    onToggle,
    onEditDates,
    onDelete,
}) {
    const { draft, original, isLocked } = editor;
    const exception = draft.exceptions[index];
    const problems = editor.problems.filter(({ exceptionIndex }) => exceptionIndex === index);
    const title = describePeriod(exception, draft.calendars, nowWallClockMs);
    const intervals = listIntervals([exception.entries], null);
    const formatValue = (value) => (value === null ? NULL_VALUE_TEXT : display.formatValue(value));
    const isChanged = listMissingExceptions({ exceptions: [exception] }, original).length > 0;
    const isPast = exception.end !== null && exception.end < toIsoDate(nowWallClockMs);
    const notes = [
        isChanged && 'Not saved',
        isPast && 'Past',
        describeIntervals(intervals, formatValue),
    ];
    const changedTone = isChanged ? 'accent' : undefined;

    return (
        <Card tone={problems.length > 0 ? 'alarm' : changedTone} style={styles.card}>
            <ListRow
                icon={getIconName(exception)}
                tone={isPast ? 'muted' : 'accent'}
                title={title}
                subtitle={notes.filter(Boolean).join(' · ')}
                aria-expanded={isExpanded}
                onPress={onToggle}
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />}
            />
            {isExpanded && (
                <View style={styles.details}>
                    {Boolean(exception.calendarRef) && (
                        <AppText variant="caption" tone="neutral">
                            {describeCalendarDates(
                                draft.calendars[exception.calendarRef],
                                nowWallClockMs,
                            )}
                        </AppText>
                    )}
                    <DayBar intervals={intervals} display={{ ...display, formatValue }} />
                    <TimeAxis />
                    <OutrankedNotice
                        schedule={draft}
                        index={index}
                        nowWallClockMs={nowWallClockMs}
                    />
                    <EntryList
                        title={title}
                        entries={exception.entries}
                        problems={problems}
                        editor={editor}
                        display={display}
                        defaultText={NULL_VALUE_TEXT}
                        emptyText="No entries, so it has no effect."
                        startsAdding={startsAdding}
                        onChange={(entries) =>
                            editor.setDraft(setException(draft, index, { ...exception, entries }))
                        }
                    >
                        {hasFixedDates(exception) && (
                            <Button
                                label="Change dates"
                                icon="calendar-edit"
                                variant="secondary"
                                isCompact
                                isDisabled={isLocked}
                                onPress={onEditDates}
                            />
                        )}
                    </EntryList>
                    <View style={styles.footer}>
                        <AppText variant="caption" tone="muted">
                            Priority {exception.priority} (1 is the highest)
                        </AppText>
                        {editor.isEditable && (
                            <Button
                                label="Delete"
                                accessibilityLabel="Delete exception"
                                variant="destructive"
                                isCompact
                                isDisabled={isLocked}
                                onPress={onDelete}
                            />
                        )}
                    </View>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs },
    details: { gap: spacing.sm, paddingBottom: spacing.md },
    footer: { ...SPLIT_ROW_STYLE, gap: spacing.sm },
});
