import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import SectionLabel from '../../components/SectionLabel';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import { spacing } from '../../constants/theme.js';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** `onChange` receives the changed values. `onInputMounted` receives each field name and its input. */
export default function ControllerFields({ values, errors, onInputMounted, onChange }) {
    const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
    const pairStyle = [styles.pair, isSideBySide && styles.row];
    const halfStyle = isSideBySide && styles.half;

    function getFieldProps(field) {
        return {
            ref: (input) => onInputMounted(field, input),
            value: values[field],
            error: errors[field],
            onChangeText: (text) => onChange({ [field]: text }),
        };
    }

    return (
        <>
            <TextField
                label="Name"
                placeholder="What you call it on site"
                autoCapitalize="words"
                {...getFieldProps('name')}
            />
            <TextField
                label="Address"
                placeholder="IPv4 address or hostname"
                keyboardType="url"
                {...getFieldProps('host')}
            />
            <View style={pairStyle}>
                <TextField
                    label="Port"
                    keyboardType="number-pad"
                    style={halfStyle}
                    {...getFieldProps('port')}
                />
                <TextField
                    label="Device instance"
                    placeholder="Optional"
                    keyboardType="number-pad"
                    style={halfStyle}
                    {...getFieldProps('deviceInstance')}
                />
            </View>

            <SectionLabel title="Access" />
            <RowGroup>
                <SwitchRow
                    title="View only"
                    subtitle="Hides every control that changes something."
                    isOn={values.isViewOnly}
                    onChange={(isViewOnly) => onChange({ isViewOnly })}
                />
                <SwitchRow
                    title="Remember username"
                    subtitle="The password is never saved."
                    isOn={values.remembersUsername}
                    onChange={(remembersUsername) => onChange({ remembersUsername })}
                />
            </RowGroup>

            <SectionLabel title="Behind a router" note="Optional" />
            <AppText variant="caption" tone="muted">
                For a controller on MS/TP, the address above is the router’s. Discover fills these
                in.
            </AppText>
            <View style={pairStyle}>
                <TextField
                    label="Network number"
                    keyboardType="number-pad"
                    style={halfStyle}
                    {...getFieldProps('networkNumber')}
                />
                <TextField label="MAC address" style={halfStyle} {...getFieldProps('macAddress')} />
            </View>

            <SectionLabel title="On another subnet" note="Optional" />
            <TextField
                label="BBMD address"
                hint="Plenum registers there as a foreign device, so that Discover reaches its networks."
                keyboardType="url"
                {...getFieldProps('bbmd')}
            />
        </>
    );
}

const styles = StyleSheet.create({
    pair: { gap: spacing.md },
    row: { flexDirection: 'row' },
    half: { flex: 1 },
});
