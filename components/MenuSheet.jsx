import { View } from 'react-native';

import ListRow from './ListRow';
import Sheet from './Sheet';

/** A sheet of `items` ({ icon, tone?, title, subtitle?, onPress }) that closes on a choice. */
export default function MenuSheet({ items, onClose, ...sheetProps }) {
    return (
        <Sheet onClose={onClose} {...sheetProps}>
            <View>
                {items.map(({ onPress, ...rowProps }) => (
                    <ListRow
                        key={rowProps.title}
                        {...rowProps}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}
