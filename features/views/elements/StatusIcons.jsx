import Icon from '../../../components/Icon';

const ICON_SIZE = 13;

export default function StatusIcons({ statuses }) {
    return statuses.map(({ id, icon, tone }) => (
        <Icon key={id} name={icon} tone={tone} size={ICON_SIZE} />
    ));
}
