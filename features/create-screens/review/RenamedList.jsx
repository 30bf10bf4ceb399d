import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Placeholder from '../../../components/Placeholder';
import VirtualList from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme.js';
import { formatCount } from '../../../utils/numbers.js';
import { acceptNames } from '../draft/editDraft.js';
import { indexRoles, listPlainRenamedRefs } from '../draft/readDraft.js';
import { useReview } from '../ReviewContext.js';
import RenamedCard from './RenamedCard';

export default function RenamedList() {
    const { draft, editDraft } = useReview();
    const roleByRef = indexRoles(draft);
    const refs = Object.keys(draft.earlierNames);
    const plainRefs = listPlainRenamedRefs(draft);

    if (refs.length === 0) {
        return (
            <Placeholder
                icon="check"
                tone="normal"
                title="All names reviewed"
                message="Save your screens to unlock these points."
            />
        );
    }
    return (
        <VirtualList
            data={[
                ...refs.filter((ref) => roleByRef.has(ref)),
                ...refs.filter((ref) => !roleByRef.has(ref)),
            ]}
            keyExtractor={(ref) => ref}
            ListHeaderComponent={
                <View style={styles.header}>
                    <AppText variant="caption" tone="neutral">
                        A new name can mean that a point now does another job. It stays locked until
                        you review it here and save.
                    </AppText>
                    {plainRefs.length > 1 && (
                        <Button
                            label={`Accept ${formatCount(plainRefs.length, 'name')} with no role`}
                            variant="secondary"
                            isCompact
                            onPress={() => editDraft(acceptNames, plainRefs)}
                        />
                    )}
                </View>
            }
            renderItem={({ item: ref }) => (
                <RenamedCard point={draft.pointByRef.get(ref)} role={roleByRef.get(ref)} />
            )}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md },
});
