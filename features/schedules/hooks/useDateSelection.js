import { useState } from 'react';

/**
 * Holds one date or a range, chosen on a calendar. In a range, the first tap is one bound and the
 * second tap is the other, in either order, so the start never follows the end.
 */
export function useDateSelection(initialPeriod) {
    const [span, setSpan] = useState(initialPeriod.start === initialPeriod.end ? 'day' : 'range');
    const [{ start, end, isChoosingEnd }, setSelection] = useState({
        ...initialPeriod,
        isChoosingEnd: false,
    });

    function selectDate(isoDate) {
        const [first, last] = isChoosingEnd ? [start, isoDate].sort() : [isoDate, isoDate];
        setSelection({
            start: first,
            end: last,
            isChoosingEnd: span === 'range' && !isChoosingEnd,
        });
    }

    function changeSpan(newSpan) {
        setSpan(newSpan);
        setSelection({ start, end: newSpan === 'day' ? start : end, isChoosingEnd: false });
    }

    return { span, start, end, isChoosingEnd, selectDate, setSpan: changeSpan };
}
