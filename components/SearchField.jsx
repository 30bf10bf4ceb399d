import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme.js';
import Icon from './Icon';
import IconButton from './IconButton';
import TextEntry from './TextEntry';

export default function SearchField({ label, value, onChangeText }) {
    return (
        <View style={styles.field}>
            <Icon name="magnify" tone="muted" />
            <TextEntry
                label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                returnKeyType="search"
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    tone="muted"
                    isPlain
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.fill,
    },
    input: { flex: 1, minHeight: sizes.touchTarget + spacing.xs },
});
