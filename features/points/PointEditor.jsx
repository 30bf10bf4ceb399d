import { StyleSheet, View } from 'react-native';

import AnalogInput from '../../components/AnalogInput';
import AppText from '../../components/AppText';
import OptionSelector from '../../components/OptionSelector';
import { spacing } from '../../constants/theme.js';
import { createValueFormat } from '../../utils/valueFormat.js';

const LABEL = 'New value';

/** The input for a draft from usePointDraft. */
export default function PointEditor({ point, format, draft, isDisabled, onChange }) {
    const showsControllerValue = format.isConverted && draft.value !== undefined;
    return (
        <View style={!draft.entry && styles.options}>
            <AppText variant="section" tone="muted" isCentered>
                {LABEL}
            </AppText>
            {draft.entry ? (
                <AnalogInput
                    label={LABEL}
                    text={draft.input}
                    entry={draft.entry}
                    unitSymbol={format.unitSymbol}
                    note={`Now ${format.formatReading(point.value)}`}
                    isDisabled={isDisabled}
                    onChangeText={onChange}
                />
            ) : (
                <OptionSelector
                    label={LABEL}
                    options={draft.options}
                    value={draft.input}
                    isDisabled={isDisabled}
                    onChange={onChange}
                />
            )}
            {showsControllerValue && (
                <AppText variant="captionStrong" tone="neutral" isCentered>
                    Sent to the controller as{' '}
                    {createValueFormat(point).formatExactValue(draft.value)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm, paddingBottom: spacing.xs },
});
