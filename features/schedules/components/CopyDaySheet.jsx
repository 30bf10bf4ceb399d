import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { spacing } from '../../../constants/theme.js';
import { formatCount } from '../../../utils/numbers.js';
import { canCopyTo } from '../editing/editSchedule.js';
import { DAY_NAMES } from '../wording/describePeriod.js';
import { ENTRY_LIMIT_TEXT } from '../wording/describeProblem.js';

const DAY_GROUPS = [
    { label: 'Weekdays', days: [0, 1, 2, 3, 4] },
    { label: 'Weekend', days: [5, 6] },
];

/** Chooses the days whose entries are replaced by those of `sourceDay`. */
export default function CopyDaySheet({ weekly, sourceDay, onSubmit, onClose }) {
    const [selectedDays, setSelectedDays] = useState([]);
    const otherDays = weekly.map(({ day }) => day).filter((day) => day !== sourceDay);
    const allowedDays = otherDays.filter((day) =>
        canCopyTo(weekly[sourceDay].entries, weekly[day].entries),
    );
    const areSelected = (days) =>
        days.length > 0 && days.every((day) => selectedDays.includes(day));

    function toggleDays(days) {
        const remainingDays = selectedDays.filter((day) => !days.includes(day));
        setSelectedDays(areSelected(days) ? remainingDays : [...remainingDays, ...days]);
    }

    return (
        <Sheet
            title={`Copy ${DAY_NAMES[sourceDay]}`}
            subtitle="Replaces the days you choose."
            icon="content-copy"
            onClose={onClose}
            footer={
                <Button
                    label={
                        selectedDays.length > 0
                            ? `Copy to ${formatCount(selectedDays.length, 'day')}`
                            : 'Copy'
                    }
                    isDisabled={selectedDays.length === 0}
                    onPress={() => onSubmit(selectedDays)}
                />
            }
        >
            <View style={styles.groups}>
                {DAY_GROUPS.map(({ label, days: groupDays }) => {
                    const days = groupDays.filter((day) => allowedDays.includes(day));
                    return (
                        <Chip
                            key={label}
                            role="checkbox"
                            label={label}
                            isSelected={areSelected(days)}
                            isDisabled={days.length === 0}
                            onPress={() => toggleDays(days)}
                        />
                    );
                })}
            </View>
            <RowGroup>
                {otherDays.map((day) => (
                    <ListRow
                        key={day}
                        role="checkbox"
                        title={DAY_NAMES[day]}
                        subtitle={allowedDays.includes(day) ? undefined : ENTRY_LIMIT_TEXT}
                        aria-checked={areSelected([day])}
                        isDisabled={!allowedDays.includes(day)}
                        onPress={() => toggleDays([day])}
                        trailing={
                            areSelected([day]) ? (
                                <Icon name="checkbox-marked" tone="accent" />
                            ) : (
                                <Icon name="checkbox-blank-outline" tone="muted" />
                            )
                        }
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
