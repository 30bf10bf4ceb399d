import StatusLabel from '../../components/StatusLabel';
import { getAlarmTone, STATE_LABELS } from './alarmAppearance.js';

/** A dot and the alarm's state in words. */
export default function AlarmStatus({ alarm, style }) {
    return (
        <StatusLabel tone={getAlarmTone(alarm)} label={STATE_LABELS[alarm.state]} style={style} />
    );
}
