import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';

import QueryPlaceholder from '../../components/QueryPlaceholder';
import SheetContent from '../../components/SheetContent';
import SheetFrame from '../../components/SheetFrame';
import PointPanel from './PointPanel';
import { usePointDetail } from './usePointDetail.js';

function parseInitialValue(text) {
    return text && Number.isFinite(Number(text)) ? Number(text) : null;
}

/** Point Detail: a sheet over the screen that opened it. */
export default function PointDetailScreen() {
    const router = useRouter();
    const isFocused = useIsFocused();
    const { ref, label, value } = useLocalSearchParams();
    const { point, error, reload, showPoint } = usePointDetail(ref);

    function closeSheet() {
        if (isFocused) {
            router.back();
        }
    }

    return (
        <SheetFrame onClose={closeSheet}>
            {point ? (
                // A draft must not be sent in another unit, or to a reprogrammed point.
                <PointPanel
                    key={JSON.stringify([ref, point.name, point.units, point.states])}
                    point={point}
                    initialValue={parseInitialValue(value)}
                    onPointRead={showPoint}
                    onClose={closeSheet}
                />
            ) : (
                <SheetContent
                    title={label || ref}
                    subtitle={label ? ref : undefined}
                    onClose={closeSheet}
                >
                    <QueryPlaceholder subject="the point" error={error} onRetry={reload} />
                </SheetContent>
            )}
        </SheetFrame>
    );
}
