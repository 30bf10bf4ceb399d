import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Divider from '../../../components/Divider';
import FieldError from '../../../components/FieldError';
import { spacing } from '../../../constants/theme.js';
import { MAX_ENTRIES_PER_DAY } from '../../../services/controller/schedules/scheduleModel.js';
import { ProblemType } from '../../../services/controller/schedules/validateSchedule.js';
import { setElement, sortEntries } from '../editing/editSchedule.js';
import { suggestEntry } from '../editing/suggestEntry.js';
import { describeProblem, ENTRY_LIMIT_TEXT } from '../wording/describeProblem.js';
import EntryRow from './EntryRow';
import EntrySheet from './EntrySheet';

/**
 * The entries of one day or exception, in the user's order, with their `problems` and controls.
 * `children` are further buttons. `startsAdding` opens the sheet for a new entry at once.
 */
export default function EntryList({
    title,
    entries,
    problems,
    editor,
    display,
    defaultText,
    emptyText,
    startsAdding = false,
    onChange,
    children,
}) {
    const { draft, isEditable, isLocked } = editor;
    const [openIndex, setOpenIndex] = useState(startsAdding ? entries.length : null);
    const isFull = entries.length >= MAX_ENTRIES_PER_DAY;
    const sortedEntries = sortEntries(entries);
    const canSort =
        problems.some(({ type }) => type === ProblemType.TIME_ORDER) &&
        sortedEntries.some((entry, index) => entry !== entries[index]);

    function setOpenEntry(entry) {
        onChange(setElement(entries, openIndex, entry));
        setOpenIndex(null);
    }

    function renderProblems(entryIndex) {
        return problems
            .filter((problem) => problem.entryIndex === entryIndex)
            .map((problem) => (
                <FieldError
                    key={problem.type}
                    message={describeProblem(problem, entries)}
                    style={styles.problem}
                />
            ));
    }

    return (
        <View style={styles.list}>
            <View>
                {entries.map((entry, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        <EntryRow
                            entry={entry}
                            display={display}
                            defaultText={defaultText}
                            isDisabled={isLocked}
                            onPress={isEditable ? () => setOpenIndex(index) : undefined}
                        />
                        {renderProblems(index)}
                    </Fragment>
                ))}
                {entries.length === 0 && (
                    <AppText tone="neutral" style={styles.emptyText}>
                        {emptyText}
                    </AppText>
                )}
                {renderProblems(undefined)}
            </View>
            {isEditable && canSort && (
                <Button
                    label="Sort by time"
                    icon="sort-clock-ascending-outline"
                    isCompact
                    isDisabled={isLocked}
                    onPress={() => onChange(sortedEntries)}
                />
            )}
            {isEditable && (
                <ButtonRow>
                    <Button
                        label="Add entry"
                        icon="plus"
                        variant="secondary"
                        isCompact
                        isDisabled={isFull || isLocked}
                        onPress={() => setOpenIndex(entries.length)}
                    />
                    {children}
                </ButtonRow>
            )}
            {isEditable && isFull && (
                <AppText variant="caption" tone="muted">
                    {ENTRY_LIMIT_TEXT}
                </AppText>
            )}
            {isEditable && openIndex !== null && (
                <EntrySheet
                    subtitle={title}
                    entry={
                        entries[openIndex] ??
                        suggestEntry(entries, { ...draft, valueFormat: display.point })
                    }
                    display={display}
                    defaultValue={draft.defaultValue}
                    defaultText={defaultText}
                    onSubmit={setOpenEntry}
                    onDelete={openIndex < entries.length ? () => setOpenEntry(null) : undefined}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    problem: { paddingBottom: spacing.sm },
    emptyText: { paddingVertical: spacing.md },
});
