// On Hermes, each toLocaleString call would create a native formatter.
const NUMBER_FORMAT = new Intl.NumberFormat();
const DECIMAL_SEPARATOR = NUMBER_FORMAT.format(1.5).includes(',') ? ',' : '.';
const MAX_FLOAT32_DIGIT_COUNT = 9;
const MAX_DECIMAL_COUNT = 12;

/** Formats with the locale's decimal separator and no grouping, so that it can be typed back. */
export function formatDecimal(value, decimalCount) {
    const text = value.toFixed(decimalCount);
    const isNegativeZero = value < 0 && Number(text) === 0;
    return (isNegativeZero ? text.slice(1) : text).replace('.', DECIMAL_SEPARATOR);
}

/** Formats a whole number with the locale's grouping. */
export function formatInteger(value) {
    return NUMBER_FORMAT.format(value);
}

/** Returns "1 point" or "2 points". */
export function formatCount(count, noun, pluralNoun = `${noun}s`) {
    return `${formatInteger(count)} ${count === 1 ? noun : pluralNoun}`;
}

export function roundToDecimals(value, decimalCount) {
    return Number(value.toFixed(decimalCount));
}

/** Returns the shortest decimal with the same float32 value: 72.30000305 becomes 72.3. */
export function shortenFloat32(value) {
    for (let digitCount = 1; digitCount <= MAX_FLOAT32_DIGIT_COUNT; digitCount++) {
        const candidate = Number(value.toPrecision(digitCount));
        if (Math.fround(candidate) === Math.fround(value)) {
            return candidate;
        }
    }
    return value;
}

/** Returns the number of decimals that `value` needs in order to print without rounding. */
export function countDecimals(value) {
    let decimalCount = 0;
    while (decimalCount < MAX_DECIMAL_COUNT && roundToDecimals(value, decimalCount) !== value) {
        decimalCount++;
    }
    return decimalCount;
}

/**
 * Parses a typed number, with a decimal point or a decimal comma.
 * @returns {{value: number} | {error: string}} `error` is in the user's words.
 */
export function parseDecimal(text, localeSeparator = DECIMAL_SEPARATOR) {
    const normalized = text
        .normalize('NFKC')
        .trim()
        .replace(/^[-−–]\s*/, '-')
        .replace(/(\d)\s(?=\d{3}(\D|$))/g, '$1');
    const match = /^[-+]?(\d*)(?:([.,])(\d*))?$/.exec(normalized);
    if (match === null || !/\d/.test(normalized)) {
        return { error: `Enter a number, such as 72${localeSeparator}5.` };
    }
    const [, whole, separator, fraction = ''] = match;
    const couldBeGrouped = /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3;
    if (couldBeGrouped && separator !== localeSeparator) {
        return {
            error: `“${normalized}” can be read two ways. Type ${normalized.replace(separator, '')} or ${normalized.replace(separator, localeSeparator)}.`,
        };
    }
    return { value: Number(normalized.replace(',', '.')) };
}
