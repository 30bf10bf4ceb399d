import { useMemo } from 'react';

import Banner from '../../../components/Banner';
import { formatDate } from '../../../utils/formatTime.js';
import { toIsoDate } from '../../../utils/wallClock.js';
import { findPrevailingException } from '../editing/editSchedule.js';
import { describePeriod } from '../wording/describePeriod.js';

/** Warns when another exception wins on a date of the exception at `index`. */
export default function OutrankedNotice({ schedule, index, nowWallClockMs }) {
    const todayIsoDate = toIsoDate(nowWallClockMs);
    const prevailing = useMemo(
        () => findPrevailingException(schedule, index, todayIsoDate),
        [schedule, index, todayIsoDate],
    );
    if (!prevailing) {
        return null;
    }
    const name = describePeriod(prevailing.exception, schedule.calendars, nowWallClockMs);
    const date = formatDate(prevailing.wallClockMs, nowWallClockMs);
    return (
        <Banner
            tone="warning"
            message={`Another exception wins on ${date}: ${name} (priority ${prevailing.exception.priority}).`}
        />
    );
}
