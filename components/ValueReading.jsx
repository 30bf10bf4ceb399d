import Reading from './Reading';

/** A Reading of `value` in the ValueFormat `format`. A missing value has no unit. */
export default function ValueReading({ value, format, ...readingProps }) {
    return (
        <Reading
            text={format.formatReading(value)}
            unitSymbol={value === null ? '' : format.unitSymbol}
            {...readingProps}
        />
    );
}
