import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import FieldError from '../../../components/FieldError';
import Stepper from '../../../components/Stepper';
import TextEntry from '../../../components/TextEntry';
import ValueSlider from '../../../components/ValueSlider';
import { colors, radii, spacing } from '../../../constants/theme.js';
import {
    LAST_STEP_MINUTES,
    parseTimeFields,
    setHourText,
    stepMinutes,
    TIME_STEP_MINUTES,
    toEntryTime,
    toTimeFields,
} from '../editing/timeFields.js';
import { USES_12_HOUR_CLOCK } from '../wording/describeTimes.js';
import TimeAxis from './TimeAxis';

const FIELD_WIDTH_PT = 60;
const FIELD_HEIGHT_PT = 68;
const MERIDIEMS = ['AM', 'PM'];

function TimeField(inputProps) {
    return (
        <TextEntry
            variant="largeReading"
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={2}
            maxFontSizeMultiplier={1}
            selectTextOnFocus
            style={styles.field}
            {...inputProps}
        />
    );
}

/** Picks a time by sliding along the day, stepping a quarter of an hour, or typing. */
export default function TimePicker({ fields, onChange }) {
    const { minutes = 0, error } = parseTimeFields(fields);
    const setMinutes = (newMinutes) =>
        onChange(toTimeFields(toEntryTime(newMinutes), USES_12_HOUR_CLOCK));

    function selectMeridiem(meridiem) {
        // A typed hour such as 19 becomes 7 first, so that it cannot contradict the choice.
        onChange({ ...(error ? fields : toTimeFields(toEntryTime(minutes), true)), meridiem });
    }

    return (
        <View>
            <Stepper
                label="time"
                canDecrease={minutes > 0}
                canIncrease={minutes < LAST_STEP_MINUTES}
                onStep={(direction) => setMinutes(stepMinutes(minutes, direction))}
            >
                <View style={styles.time}>
                    <TimeField
                        label="Hour"
                        value={fields.hourText}
                        onChangeText={(text) => onChange(setHourText(fields, text))}
                    />
                    <AppText variant="reading" tone="muted" maxFontSizeMultiplier={1} aria-hidden>
                        :
                    </AppText>
                    <TimeField
                        label="Minute"
                        value={fields.minuteText}
                        onChangeText={(minuteText) => onChange({ ...fields, minuteText })}
                    />
                    {fields.meridiem !== null && (
                        <View role="radiogroup" aria-label="AM or PM" style={styles.meridiems}>
                            {MERIDIEMS.map((meridiem) => (
                                <Chip
                                    key={meridiem}
                                    role="radio"
                                    label={meridiem}
                                    isSelected={meridiem === fields.meridiem}
                                    onPress={() => selectMeridiem(meridiem)}
                                />
                            ))}
                        </View>
                    )}
                </View>
            </Stepper>
            {Boolean(error) && <FieldError message={error} />}
            <ValueSlider
                label="Time slider"
                minimumValue={0}
                maximumValue={LAST_STEP_MINUTES}
                step={TIME_STEP_MINUTES}
                value={minutes}
                onValueChange={setMinutes}
            />
            <TimeAxis />
        </View>
    );
}

const styles = StyleSheet.create({
    time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    field: {
        width: FIELD_WIDTH_PT,
        height: FIELD_HEIGHT_PT,
        padding: 0,
        borderRadius: radii.smallCard,
        backgroundColor: colors.fill,
        textAlign: 'center',
    },
    meridiems: { gap: spacing.xs, marginLeft: spacing.xxs },
});
