import { useState } from 'react';

import Button from '../../../components/Button';
import SegmentedControl from '../../../components/SegmentedControl';
import Sheet from '../../../components/Sheet';
import SwitchRow from '../../../components/SwitchRow';
import {
    MIDNIGHT,
    NEW_EXCEPTION_PRIORITY,
} from '../../../services/controller/schedules/scheduleModel.js';
import { toIsoDate } from '../../../utils/wallClock.js';
import { suggestValue } from '../editing/suggestEntry.js';
import { useDateSelection } from '../hooks/useDateSelection.js';
import { useValueInput } from '../hooks/useValueInput.js';
import { describePeriod } from '../wording/describePeriod.js';
import MonthCalendar from './MonthCalendar';
import ValueInput from './ValueInput';

const SPAN_OPTIONS = [
    { value: 'day', label: 'One day' },
    { value: 'range', label: 'Date range' },
];

/**
 * Changes the dates of the exception at `index`, or creates one when `index` is past the end.
 * `onSubmit(exception, { needsMoreEntries })`.
 */
export default function ExceptionSheet({
    schedule,
    index,
    display,
    nowWallClockMs,
    onSubmit,
    onClose,
}) {
    const existing = schedule.exceptions[index];
    const todayIsoDate = toIsoDate(nowWallClockMs);
    const dates = useDateSelection(existing ?? { start: todayIsoDate, end: todayIsoDate });
    const [isAllDay, setIsAllDay] = useState(true);
    const valueInput = useValueInput(suggestValue(display.point, schedule.defaultValue), display);
    // An exception starts at midnight, because the week would stay in force until its first entry.
    const newException = {
        entries: [{ time: MIDNIGHT, value: valueInput.value }],
        priority: NEW_EXCEPTION_PRIORITY,
    };
    const exception = { ...(existing ?? newException), start: dates.start, end: dates.end };
    const periodText = describePeriod(exception, schedule.calendars, nowWallClockMs);

    const valueText =
        !existing &&
        !valueInput.error &&
        `${display.formatValue(valueInput.value)} ${isAllDay ? 'all day' : 'from midnight'}`;
    const summary = [periodText, valueText].filter(Boolean).join(' · ');

    return (
        <Sheet
            title={existing ? 'Change dates' : 'New exception'}
            subtitle={
                dates.isChoosingEnd ? `From ${periodText}. Now choose the last day.` : summary
            }
            icon="calendar-edit"
            onClose={onClose}
            footer={
                <Button
                    label={isAllDay ? 'Done' : 'Next: add times'}
                    isDisabled={!existing && Boolean(valueInput.error)}
                    onPress={() => onSubmit(exception, { needsMoreEntries: !isAllDay })}
                />
            }
        >
            <SegmentedControl
                label="Dates"
                options={SPAN_OPTIONS}
                value={dates.span}
                onChange={dates.setSpan}
            />
            <MonthCalendar
                start={dates.start}
                end={dates.end}
                todayIsoDate={todayIsoDate}
                onSelect={dates.selectDate}
            />
            {!existing && (
                <>
                    <SwitchRow
                        title="All day"
                        subtitle={
                            isAllDay ? undefined : 'Choose the value from midnight, then add times.'
                        }
                        isOn={isAllDay}
                        onChange={setIsAllDay}
                    />
                    <ValueInput input={valueInput} display={display} />
                </>
            )}
        </Sheet>
    );
}
