import ListRow from '../../../components/ListRow';
import StatusPill from '../../../components/StatusPill';
import ValueReading from '../../../components/ValueReading';
import { usePoint } from '../../../hooks/usePoint.js';
import { usePreferencesStore } from '../../../hooks/useStores.js';
import { getPointTitle } from '../../../utils/pointStatus.js';
import { createValueFormat } from '../../../utils/valueFormat.js';
import { isMarkedDifference } from '../draft/readDraft.js';

/** An assigned role. Its live value is the quickest check that the point is what its name says. */
export default function RoleRow({ draft, label, pointRef, onPress }) {
    const livePoint = usePoint(pointRef);
    const tempUnits = usePreferencesStore((preferences) => preferences.tempUnits);
    const pointTitle = getPointTitle(draft.pointByRef.get(pointRef));
    const rowProps = { title: label, subtitle: pointTitle, onPress };

    if (pointRef in draft.earlierNames) {
        return (
            <ListRow
                {...rowProps}
                label={`${label}, ${pointTitle}, renamed`}
                trailing={<StatusPill icon="alert-outline" label="Renamed" tone="warning" />}
            />
        );
    }
    if (!livePoint || livePoint.isStale) {
        return <ListRow {...rowProps} />;
    }
    const isDifference = isMarkedDifference(draft, pointRef);
    const format = createValueFormat(livePoint, { tempUnits, isDifference });
    return (
        <ListRow
            {...rowProps}
            accessibilityHint={format.formatValue(livePoint.value)}
            trailing={<ValueReading variant="bodyStrong" value={livePoint.value} format={format} />}
        />
    );
}
