import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';

import ErrorPlaceholder from '../../components/ErrorPlaceholder';
import Placeholder from '../../components/Placeholder';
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
                    {error ? (
                        <ErrorPlaceholder
                            title="Could not read this point"
                            error={error}
                            onRetry={reload}
                        />
                    ) : (
                        <Placeholder isLoading title="Reading the point…" />
                    )}
                </SheetContent>
            )}
        </SheetFrame>
    );
}
