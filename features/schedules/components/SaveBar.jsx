import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FieldError from '../../../components/FieldError';
import { spacing } from '../../../constants/theme.js';
import { FailureType } from '../editing/editorState.js';

/**
 * Undo all and Save, or Restore and Retry after a partial save. `errorText` says why Save stopped.
 * A draft can outlast `canWrite`, as when a viewer signs in after a lost connection.
 */
export default function SaveBar({ editor, errorText, onSave, onRestore }) {
    const isPartial = editor.failure?.type === FailureType.PARTIAL;

    async function discardDraft() {
        if (await editor.confirmDiscard()) {
            editor.discard();
        }
    }

    const undoButton = (
        <Button
            label="Undo all"
            variant="secondary"
            isDisabled={editor.isLocked}
            onPress={discardDraft}
        />
    );

    if (!editor.canWrite) {
        return (
            <View style={styles.bar}>
                <Banner tone="warning" message="This schedule shows changes that are not saved." />
                {undoButton}
            </View>
        );
    }
    return (
        <View style={styles.bar}>
            {Boolean(errorText) && <FieldError message={errorText} />}
            <ButtonRow>
                {isPartial ? (
                    <Button
                        label="Restore"
                        icon="restore"
                        variant="secondary"
                        isDisabled={!editor.canSave}
                        onPress={onRestore}
                    />
                ) : (
                    undoButton
                )}
                <Button
                    label={isPartial ? 'Retry' : 'Save'}
                    isBusy={editor.isSaving}
                    isDisabled={!editor.canSave}
                    onPress={onSave}
                />
            </ButtonRow>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: spacing.sm, paddingBottom: spacing.md },
});
