import { View } from 'react-native';

import Banner from '../../components/Banner';
import DetailRow from '../../components/DetailRow';
import { formatCount } from '../../utils/numbers.js';

export default function OverrideReminder({ overrides }) {
    return (
        <View>
            <Banner
                tone="accent"
                icon="hand-back-right"
                title={`${formatCount(overrides.length, 'override')} from this phone still in place`}
                message="An override stays in the controller until someone releases it."
            />
            {overrides.map(({ ref, name, priority }) => (
                <DetailRow key={`${ref}@${priority}`} label={name} value={`Priority ${priority}`} />
            ))}
        </View>
    );
}
