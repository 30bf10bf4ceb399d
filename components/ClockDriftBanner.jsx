import { millisecondsInMinute } from 'date-fns/constants';

import { useControllerClock } from '../hooks/useControllerClock.js';
import { formatClockDrift } from '../utils/formatTime.js';
import Banner from './Banner';

const MAX_UNREPORTED_DRIFT_MS = 5 * millisecondsInMinute;

/** Warns that the controller's clock is off. A screen that shows the controller's times has it. */
export default function ClockDriftBanner() {
    const { driftMs } = useControllerClock();
    if (Math.abs(driftMs) <= MAX_UNREPORTED_DRIFT_MS) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="clock-alert-outline"
            title={`Controller clock is ${formatClockDrift(driftMs)} ${driftMs > 0 ? 'ahead' : 'behind'}`}
            message="Times here are the controller’s own, not this device’s."
        />
    );
}
