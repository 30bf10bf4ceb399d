import { useWindowDimensions, View } from 'react-native';

import Icon from './Icon';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import SegmentedControl from './SegmentedControl';

const MAX_SEGMENT_COUNT = 4;
const MAX_SEGMENT_CHARACTER_COUNT = 36;

/** One choice from `options` ({ value, label }): segments while the labels fit, else a list. */
export default function OptionSelector({ label, options, value, isDisabled = false, onChange }) {
    const { fontScale } = useWindowDimensions();
    const longestLabelLength = Math.max(...options.map((option) => option.label.length));
    const fitsInSegments =
        options.length <= MAX_SEGMENT_COUNT &&
        longestLabelLength * options.length * fontScale <= MAX_SEGMENT_CHARACTER_COUNT;

    if (fitsInSegments) {
        return (
            <SegmentedControl
                label={label}
                options={options}
                value={value}
                isDisabled={isDisabled}
                onChange={onChange}
            />
        );
    }
    return (
        <View role="radiogroup" aria-label={label}>
            <RowGroup>
                {options.map((option) => (
                    <ListRow
                        key={option.value}
                        role="radio"
                        title={option.label}
                        aria-checked={option.value === value}
                        isDisabled={isDisabled}
                        onPress={() => onChange(option.value)}
                        trailing={
                            option.value === value ? (
                                <Icon name="check-circle" tone="accent" />
                            ) : (
                                <Icon name="circle-outline" tone="muted" />
                            )
                        }
                    />
                ))}
            </RowGroup>
        </View>
    );
}
