import { useValueFormat } from '../../hooks/useValueFormat.js';

/** Returns the ValueFormat of the point that `log` records. */
export function useLogFormat(log) {
    return useValueFormat({ ...log.point, ref: log.pointRef });
}
