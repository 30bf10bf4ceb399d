import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Placeholder from '../../../components/Placeholder';
import VirtualList from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme.js';
import { MAX_EXCEPTIONS } from '../../../services/controller/schedules/scheduleModel.js';
import { toIsoDate } from '../../../utils/wallClock.js';
import { setException } from '../editing/editSchedule.js';
import { sortExceptionIndexes } from '../sortExceptionIndexes.js';
import { EXCEPTION_LIMIT_TEXT } from '../wording/describeProblem.js';
import ExceptionCard from './ExceptionCard';
import ExceptionSheet from './ExceptionSheet';

/** The list of exceptions, below `header`. */
export default function ExceptionSection({
    header,
    editor,
    display,
    nowWallClockMs,
    expandedIndex,
    onExpand,
}) {
    const { draft, query, isEditable, isLocked, setDraft } = editor;
    const [sheetIndex, setSheetIndex] = useState(null);
    const [incompleteException, setIncompleteException] = useState(null);
    const { exceptions } = draft;
    const isFull = exceptions.length >= MAX_EXCEPTIONS;

    function submitException(exception, { needsMoreEntries }) {
        setDraft(setException(draft, sheetIndex, exception));
        setIncompleteException(needsMoreEntries ? exception : null);
        onExpand(sheetIndex);
        setSheetIndex(null);
    }

    function expandException(index) {
        setIncompleteException(null);
        onExpand(index);
    }

    function deleteException(index) {
        setDraft(setException(draft, index, null));
        expandException(null);
    }

    const listHeader = (
        <View style={styles.header}>
            {header}
            {isEditable && (
                <Button
                    label="Add exception"
                    icon="calendar-plus"
                    variant="secondary"
                    isDisabled={isFull || isLocked}
                    onPress={() => setSheetIndex(exceptions.length)}
                />
            )}
            {isEditable && isFull && (
                <AppText variant="caption" tone="muted" isCentered>
                    {EXCEPTION_LIMIT_TEXT} Delete one to add another.
                </AppText>
            )}
        </View>
    );

    return (
        <>
            <VirtualList
                data={sortExceptionIndexes(draft, editor.original, toIsoDate(nowWallClockMs))}
                keyExtractor={String}
                isRefreshing={query.isRefreshing}
                onRefresh={query.refresh}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={
                    <Placeholder
                        icon="calendar-blank-outline"
                        title="No exceptions"
                        message="An exception replaces the week on a holiday or a special day."
                    />
                }
                renderItem={({ item: index }) => (
                    <ExceptionCard
                        index={index}
                        editor={editor}
                        display={display}
                        nowWallClockMs={nowWallClockMs}
                        isExpanded={index === expandedIndex}
                        startsAdding={exceptions[index] === incompleteException}
                        onToggle={() => expandException(index === expandedIndex ? null : index)}
                        onEditDates={() => setSheetIndex(index)}
                        onDelete={() => deleteException(index)}
                    />
                )}
            />
            {sheetIndex !== null && (
                <ExceptionSheet
                    schedule={draft}
                    index={sheetIndex}
                    display={display}
                    nowWallClockMs={nowWallClockMs}
                    onSubmit={submitException}
                    onClose={() => setSheetIndex(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md },
});
