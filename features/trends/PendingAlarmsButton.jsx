import { router } from 'expo-router';

import Button from '../../components/Button';
import { useAlarmBadge } from '../../hooks/useAlarmBadge.js';
import { formatCount } from '../../utils/numbers.js';

export default function PendingAlarmsButton() {
    const alarmCount = useAlarmBadge();
    if (!alarmCount) {
        return null;
    }
    return (
        <Button
            label={`${formatCount(alarmCount, 'alarm')} to acknowledge`}
            icon="alert-circle"
            variant="destructive"
            isCompact
            onPress={() => router.navigate('/site/alarms')}
        />
    );
}
