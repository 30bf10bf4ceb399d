import Button from '../../components/Button';
import Placeholder from '../../components/Placeholder';
import { AlarmState } from '../../constants/alarms.js';
import { ALL_FILTER } from './alarmListRules.js';

const FILTER_TITLES = {
    [AlarmState.ACTIVE_UNACKED]: 'No new active alarms',
    [AlarmState.ACTIVE_ACKED]: 'No acknowledged alarms',
    [AlarmState.RETURNED_UNACKED]: 'No returned alarms',
};

/** The empty list of one filter. Only a list that `isCurrent` may say that all is well. */
export default function NoAlarmsPlaceholder({ filter, isCurrent, onShowAll }) {
    if (filter !== ALL_FILTER) {
        return (
            <Placeholder
                icon="filter-outline"
                title={FILTER_TITLES[filter]}
                message="The controller has alarms in other states."
            >
                <Button label="Show all alarms" variant="secondary" onPress={onShowAll} />
            </Placeholder>
        );
    }
    return isCurrent ? (
        <Placeholder
            icon="bell-check-outline"
            tone="normal"
            title="No alarms"
            message="Nothing needs attention. New alarms appear here within seconds."
        />
    ) : (
        <Placeholder
            icon="bell-outline"
            tone="neutral"
            title="No alarms at the last check"
            message="The list will update when the controller answers again."
        />
    );
}
