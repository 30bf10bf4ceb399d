import { useControllerQuery } from '../../../hooks/useControllerQuery.js';
import { addLogTitles } from '../trendLogs.js';

export function useTrendLogs() {
    return useControllerQuery(async (client, { signal }) =>
        addLogTitles(await client.listTrendLogs({ signal })),
    );
}
