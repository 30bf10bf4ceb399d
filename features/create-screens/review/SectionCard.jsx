import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';

/** A card of the review list, which opens one section. */
export default function SectionCard({ tone, iconTone = tone, isSelected, ...rowProps }) {
    return (
        <Card tone={isSelected ? 'accent' : tone} style={styles.card}>
            <ListRow tone={iconTone} isSelected={isSelected} {...rowProps} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
});
