import Icon from '../../../components/Icon';
import { sizes } from '../../../constants/theme.js';

export default function StatusIcons({ statuses }) {
    return statuses.map(({ id, icon, tone }) => (
        <Icon key={id} name={icon} tone={tone} size={sizes.tinyIcon} />
    ));
}
