import Icon from '../../../components/Icon';
import MenuSheet from '../../../components/MenuSheet';
import { EQUIPMENT_KINDS } from '../recognition/equipmentKinds.js';
import { KIND_ICONS } from './sections.js';

export default function KindSheet({ title, selectedKind, onSelect, onClose }) {
    const items = Object.entries(EQUIPMENT_KINDS).map(([kind, { label }]) => ({
        icon: KIND_ICONS[kind],
        title: label,
        isSelected: kind === selectedKind,
        trailing: kind === selectedKind ? <Icon name="check" tone="accent" /> : undefined,
        onPress: () => onSelect(kind),
    }));
    return <MenuSheet title={title} items={items} onClose={onClose} />;
}
