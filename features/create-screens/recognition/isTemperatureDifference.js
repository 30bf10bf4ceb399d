import { classifyPoint } from './classifyPoint.js';
import { findPathPrefix } from './parseName.js';
import { hasMeaning, tokenizeName } from './tokenizeName.js';

const DIFFERENCE_TAGS = ['difference', 'differential'];

function namesDifference(tokens) {
    return tokens.some((token) => DIFFERENCE_TAGS.some((tag) => hasMeaning(token, tag)));
}

/** True if the point has the units of an absolute temperature, so that a difference mark matters. */
export function hasTemperatureUnits(point) {
    return classifyPoint(point).measure === 'temperature';
}

/**
 * True for a deadband, an offset or the like in °F or °C, which converts without the 32° offset.
 * `name` is the parsed name. The description counts only when the name ends in an unknown word.
 */
export function isTemperatureDifference(point, name, partsByWord) {
    if (!hasTemperatureUnits(point)) {
        return false;
    }
    const ownTokens = name.tokens.slice(findPathPrefix(name).prefix.length);
    return (
        namesDifference([...name.body, ...ownTokens]) ||
        (name.body.length === 0 &&
            namesDifference(tokenizeName(point.description ?? '', partsByWord)))
    );
}
