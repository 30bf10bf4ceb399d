import { useState } from 'react';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import SectionLabel from '../../../components/SectionLabel';
import Sheet from '../../../components/Sheet';
import SwitchRow from '../../../components/SwitchRow';
import { suggestValue } from '../editing/suggestEntry.js';
import { parseTimeFields, toEntryTime, toTimeFields } from '../editing/timeFields.js';
import { useValueInput } from '../hooks/useValueInput.js';
import { USES_12_HOUR_CLOCK } from '../wording/describeTimes.js';
import TimePicker from './TimePicker';
import ValueInput from './ValueInput';

/**
 * Edits the time and value of `entry`. `defaultText` says what a null value does. An entry that
 * does not exist yet has no `onDelete`.
 */
export default function EntrySheet({
    subtitle,
    entry,
    display,
    defaultValue,
    defaultText,
    onSubmit,
    onDelete,
    onClose,
}) {
    const [timeFields, setTimeFields] = useState(() =>
        toTimeFields(entry.time, USES_12_HOUR_CLOCK),
    );
    const [usesDefault, setUsesDefault] = useState(entry.value === null);
    const valueInput = useValueInput(
        suggestValue(display.point, entry.value, defaultValue),
        display,
    );
    const { minutes, error: timeError } = parseTimeFields(timeFields);

    function submitEntry() {
        const pickedTime = toEntryTime(minutes);
        // The picker has no seconds, so an unchanged hour and minute keep those of the entry.
        const time = entry.time.startsWith(pickedTime) ? entry.time : pickedTime;
        onSubmit({ ...entry, time, value: usesDefault ? null : valueInput.value });
    }

    return (
        <Sheet
            title={onDelete ? 'Edit entry' : 'New entry'}
            subtitle={subtitle}
            icon="clock-edit-outline"
            onClose={onClose}
            footer={
                <ButtonRow>
                    {onDelete && (
                        <Button label="Delete entry" variant="destructive" onPress={onDelete} />
                    )}
                    <Button
                        label="Done"
                        isDisabled={Boolean(timeError || (!usesDefault && valueInput.error))}
                        onPress={submitEntry}
                    />
                </ButtonRow>
            }
        >
            <SectionLabel title="From" />
            <TimePicker fields={timeFields} onChange={setTimeFields} />
            <SectionLabel title="Value" />
            {!usesDefault && <ValueInput input={valueInput} display={display} />}
            <SwitchRow
                title="Use default"
                subtitle={defaultText}
                isOn={usesDefault}
                onChange={setUsesDefault}
            />
        </Sheet>
    );
}
