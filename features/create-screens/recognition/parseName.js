import { hasMeaning, tokenizeName } from './tokenizeName.js';

const KIND_TAGS = ['airHandler', 'vavBox', 'fanCoil'];
const DESIGNATOR_TAGS = [...KIND_TAGS, 'unit', 'building'];
const LETTERED_COMPONENT_TAGS = ['pump', 'boiler', 'chiller'];
const NUMBER_BY_LETTER = { a: '1', b: '2' };
const PATH_SEPARATOR = /[.:/\\'|]/;

export function isUnknown(token) {
    return !token.isNumber && token.meanings === null;
}

function isLetter(token) {
    return token?.text.length === 1 && !token.isNumber;
}

function isDesignator(token) {
    return DESIGNATOR_TAGS.some((tag) => hasMeaning(token, tag));
}

/** Turns the letter of "Pump A Status" into a number, so that it is not read as a word. */
function numberLetteredComponents(tokens) {
    return tokens.map((token, index) => {
        const isLettered =
            Object.hasOwn(NUMBER_BY_LETTER, token.text) &&
            index < tokens.length - 1 &&
            !tokens[index + 1].isNumber &&
            LETTERED_COMPONENT_TAGS.some((tag) => tokens[index - 1]?.meanings?.[0].includes(tag));
        return isLettered
            ? { ...token, text: NUMBER_BY_LETTER[token.text], isNumber: true, meanings: null }
            : token;
    });
}

/** Returns the index after the identifier ("2", "1A", "B-12") at `startIndex`, if there is one. */
function skipIdentifier(tokens, startIndex) {
    let index = startIndex;
    while (index < tokens.length) {
        const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
        const isIdentifierLetter =
            isLetter(token) &&
            next !== undefined &&
            (previous?.isNumber ? previous.end === token.start : isDesignator(previous));
        if (!token.isNumber && !isIdentifierLetter) {
            break;
        }
        index += 1;
    }
    return index;
}

/** True for the "Room 204" of "VAV Room 204". "AHU Zone 2" is one of that unit's zones instead. */
function isRoomNumber(tokens, index) {
    const isRoomUnit = ['vavBox', 'fanCoil'].some((tag) => hasMeaning(tokens[index - 1], tag));
    return isRoomUnit && hasMeaning(tokens[index], 'zone') && tokens[index + 1]?.isNumber;
}

/** Finds the last equipment tag, such as "AHU-2": { start, end } as token indexes, or null. */
function findEquipmentTag(tokens) {
    for (let start = tokens.length - 2; start >= 0; start -= 1) {
        const identifierStart = start + (isRoomNumber(tokens, start + 1) ? 2 : 1);
        const end = isDesignator(tokens[start]) ? skipIdentifier(tokens, identifierStart) : 0;
        if (end > identifierStart) {
            return { start, end };
        }
    }
    return null;
}

function endsPathSegment(name, tokens, index) {
    const next = tokens[index + 1];
    return next !== undefined && PATH_SEPARATOR.test(name.slice(tokens[index].end, next.start));
}

/** Returns the index of a unit's name at the end, as in "SA-T AHU-2" or "SA-T|Lobby", else -1. */
function findSuffixStart(name, tokens, equipmentTag) {
    const barOffset = name.indexOf('|');
    const barIndex = barOffset < 0 ? -1 : tokens.findIndex(({ start }) => start > barOffset);
    const isAfterBar = equipmentTag ? equipmentTag.start >= barIndex : tokens.some(isUnknown);
    if (barIndex > 0 && isAfterBar) {
        return barIndex;
    }
    return equipmentTag?.end === tokens.length ? equipmentTag.start : -1;
}

/** The prefix covers every unknown word and equipment tag, so the rest is all vocabulary. */
function findPrefixEnd(name, tokens, equipmentTag) {
    const unknownEnd = tokens.findLastIndex(isUnknown) + 1;
    if (unknownEnd <= (equipmentTag?.end ?? 0)) {
        return equipmentTag?.end ?? 0;
    }
    // The "Room" of "Server Room.SA-T" belongs to the prefix.
    const isRoomName =
        hasMeaning(tokens[unknownEnd], 'zone') && endsPathSegment(name, tokens, unknownEnd);
    return skipIdentifier(tokens, unknownEnd + (isRoomName ? 1 : 0));
}

/** Returns the kind of equipment that the last equipment word among `tokens` names, or null. */
export function findNamedKind(tokens) {
    for (let index = tokens.length - 1; index >= 0; index -= 1) {
        const token = tokens[index];
        const kind = KIND_TAGS.find((tag) => hasMeaning(token, tag));
        if (kind) {
            return kind;
        }
        const tags = isLetter(token) ? [] : (token.meanings?.[0] ?? []);
        if (tags.includes('boiler') || tags.includes('hot')) {
            return 'boilerPlant';
        }
        if (tags.includes('chiller') || tags.includes('chilled')) {
            return 'chillerPlant';
        }
    }
    return null;
}

/**
 * Splits a name into the tokens that identify a unit of equipment and those that describe the point.
 * Returns { text, tokens, prefix, body, endsWithEquipmentTag }. The prefix of
 * "SA-T AHU-2" is its trailing equipment tag.
 */
export function parseTokens(text, nameTokens) {
    const tokens = numberLetteredComponents(nameTokens);
    const tag = findEquipmentTag(tokens);
    const suffixStart = findSuffixStart(text, tokens, tag);
    if (suffixStart >= 0 && !tokens.slice(0, suffixStart).some(isUnknown)) {
        const [body, prefix] = [tokens.slice(0, suffixStart), tokens.slice(suffixStart)];
        return { text, tokens, prefix, body, endsWithEquipmentTag: tag?.end === tokens.length };
    }
    const prefixEnd = findPrefixEnd(text, tokens, tag);
    return {
        text,
        tokens,
        prefix: tokens.slice(0, prefixEnd),
        body: tokens.slice(prefixEnd),
        endsWithEquipmentTag: prefixEnd === tag?.end,
    };
}

export function parseName(text, partsByWord) {
    return parseTokens(text, tokenizeName(text, partsByWord));
}

/** For a name that ends in an unknown word: the part that can still identify its unit. */
export function findPathPrefix({ text, tokens }) {
    const tagEnd = findEquipmentTag(tokens)?.end ?? 0;
    const pathEnd = tokens.findLastIndex((_, index) => endsPathSegment(text, tokens, index)) + 1;
    return {
        prefix: tokens.slice(0, Math.max(tagEnd, pathEnd)),
        endsWithEquipmentTag: tagEnd > 0 && tagEnd >= pathEnd,
    };
}

/** Returns how many leading tokens of the body can end a location, as in "Lobby Door.ZN-T". */
export function countLocationTokens({ text, tokens, prefix, body, endsWithEquipmentTag }) {
    const isInSegment =
        prefix[0] === tokens[0] &&
        prefix.length > 0 &&
        !endsWithEquipmentTag &&
        !endsPathSegment(text, tokens, prefix.length - 1);
    return isInSegment ? body.findIndex((_, index) => endsPathSegment(text, body, index)) + 1 : 0;
}

/** Returns how many leading tokens of the body can extend an equipment tag: "VAV-1-B", "VAV-1 Open Space.". */
export function countTagSuffixTokens({ text, tokens, prefix, body, endsWithEquipmentTag }) {
    if (
        !endsWithEquipmentTag ||
        prefix[0] !== tokens[0] ||
        endsPathSegment(text, tokens, prefix.length - 1)
    ) {
        return 0;
    }
    const segmentLength = body.findIndex((_, index) => endsPathSegment(text, body, index)) + 1;
    return segmentLength || (isLetter(body[0]) ? 1 : 0);
}

/** Returns how many leading tokens of `body` can number a room: "Room 101", "B-12" or "204". */
export function countRoomTokens(body) {
    const start = hasMeaning(body[0], 'zone') || isLetter(body[0]) ? 1 : 0;
    const numberIndex = isLetter(body[start]) ? start + 1 : start;
    return body[numberIndex]?.isNumber ? skipIdentifier(body, numberIndex) : 0;
}
