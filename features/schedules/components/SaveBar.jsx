import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FieldError from '../../../components/FieldError';
import { spacing } from '../../../constants/theme.js';
import { FailureType } from '../editing/editorState.js';

/** Undo all and Save, or Restore and Retry after a partial save. `errorText` says why Save stopped. */
export default function SaveBar({ editor, errorText, onSave, onRestore }) {
    const isPartial = editor.failure?.type === FailureType.PARTIAL;

    async function discardDraft() {
        if (await editor.confirmDiscard()) {
            editor.discard();
        }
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
                    <Button
                        label="Undo all"
                        variant="secondary"
                        isDisabled={editor.isLocked}
                        onPress={discardDraft}
                    />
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
