import { classifyPoint } from './classifyPoint.js';
import { ZONE_ROLE_IDS } from './equipmentKinds.js';
import { matchRoles } from './matchRoles.js';
import {
    countLocationTokens,
    countRoomTokens,
    countTagSuffixTokens,
    findPathPrefix,
    parseName,
} from './parseName.js';
import { createPrefixScope } from './scopes.js';
import { hasMeaning, tokenizeName } from './tokenizeName.js';
import { EXCLUDING_TAGS } from './vocabulary.js';

/** A point that only its description explains yields to any point whose name does. */
const DESCRIPTION_SCORE = -100;
/** "Range 0-100" and "default 72" describe the value; they do not make the point a setting. */
const VALUE_NOTE_PATTERN = /\b(range|default)[ :=+-]*\d.*/i;

function isExcluded(tokens) {
    return tokens.some((token) => token.meanings?.every(([tag]) => EXCLUDING_TAGS.includes(tag)));
}

/** False for "Return/exhaust fan", which is still the unit's return fan. */
function mentionsOnlyExhaust(tokens) {
    const mentionsTag = (tag) =>
        tokens.some((token) => token.meanings?.every((tags) => tags.includes(tag)));
    return mentionsTag('exhaust') && !mentionsTag('return') && !mentionsTag('outside');
}

/** Returns the parsed text, unless an unknown word qualifies it ("Kitchen supply temp"). */
function parseDescription(text, cache) {
    const parsed = text ? parseName(text.replace(VALUE_NOTE_PATTERN, ''), cache.partsByWord) : null;
    const isClear = parsed?.body.length > 0;
    return isClear && (parsed.prefix.length === 0 || parsed.endsWithEquipmentTag) ? parsed : null;
}

/** Returns the matches of `tokens`, or null for none. Units repeat their names, so this is cached. */
function findMatches(tokens, pointClass, cache) {
    if (tokens.length === 0 || isExcluded(tokens)) {
        return null;
    }
    const words = tokens.filter((token) => !token.isNumber).map((token) => token.text);
    const key = `${pointClass.measure} ${pointClass.direction} ${words.join(' ')}`;
    if (!cache.matchesByKey.has(key)) {
        cache.matchesByKey.set(key, matchRoles(tokens, pointClass));
    }
    return cache.matchesByKey.get(key);
}

function filterMatches(matches, isKept) {
    return Object.fromEntries(
        Object.entries(matches).map(([kind, kindMatches]) => [
            kind,
            kindMatches.filter(({ roleId }) => isKept(roleId, kind)),
        ]),
    );
}

function dropContradictedMatches(matches, descriptionMatches) {
    return filterMatches(matches, (roleId, kind) => {
        const described = descriptionMatches[kind];
        return described.length === 0 || described.some((match) => match.roleId === roleId);
    });
}

/** "Room 12 supply temp" is never the supply temperature of the unit that serves the room. */
function keepZoneRoles(reading) {
    const matches = filterMatches(reading.matches, (roleId) => ZONE_ROLE_IDS.includes(roleId));
    return { ...reading, matches };
}

export function createReadingCache() {
    return { partsByWord: new Map(), matchesByKey: new Map() };
}

/**
 * Reads a point's parsed `name` and its description in each way that can give it a role. A reading is
 * { ref, scope, tokens, matches, baseScore }, or null:
 * - `byName`: the name after its prefix
 * - `byRoom`: a leading number or location is part of the prefix ("Room 101 damper")
 * - `byInstance`: a trailing number is part of the prefix ("zone_temp_2")
 * - `byDescription`: the description or the Structured View's annotation, for a cryptic name
 */
export function readPoint(point, { name, parentScope, annotation, cache }) {
    const { prefix, body } = name;
    const pointClass = classifyPoint(point);
    const isExhaustByName = mentionsOnlyExhaust(body);
    const isExhaustByDescription = mentionsOnlyExhaust(
        tokenizeName(point.description ?? '', cache.partsByWord),
    );
    const description =
        isExcluded(body) || (isExhaustByName && !isExhaustByDescription)
            ? null
            : (parseDescription(point.description, cache) ?? parseDescription(annotation, cache));
    const descriptionMatches = description && findMatches(description.body, pointClass, cache);
    const isContradicted =
        (description !== null && isExcluded(description.body)) ||
        (isExhaustByDescription && !isExhaustByName);

    function readName(scopeTokens, tokens, scopeOptions) {
        const matches = isContradicted ? null : findMatches(tokens, pointClass, cache);
        return (
            matches && {
                ref: point.ref,
                scope: createPrefixScope(parentScope, name.text, scopeTokens, scopeOptions),
                tokens,
                matches: descriptionMatches
                    ? dropContradictedMatches(matches, descriptionMatches)
                    : matches,
                baseScore: 0,
            }
        );
    }

    function readDescription() {
        const path = findPathPrefix(name);
        const owner = path.prefix.length > 0 ? { ...path, text: name.text } : description;
        return {
            ref: point.ref,
            scope: createPrefixScope(parentScope, owner.text, owner.prefix, {
                isTagged: owner.endsWithEquipmentTag,
            }),
            tokens: description.body,
            matches: descriptionMatches,
            baseScore: DESCRIPTION_SCORE,
        };
    }

    const tentative = { isTagged: false, isTentative: true };
    const byName = readName(prefix, body, { isTagged: name.endsWithEquipmentTag });
    const roomTokenCount =
        countRoomTokens(body) ||
        countLocationTokens(name) ||
        (byName ? 0 : countTagSuffixTokens(name));
    const roomPrefix = [...prefix, ...body.slice(0, roomTokenCount)];
    const hasInstance = prefix.length === 0 && body.at(-1)?.isNumber;
    const isInRoom = roomTokenCount > 0 && hasMeaning(body[0], 'zone');
    return {
        point,
        name,
        parentScope,
        byName: byName && isInRoom ? keepZoneRoles(byName) : byName,
        byRoom:
            roomTokenCount > 0 ? readName(roomPrefix, body.slice(roomTokenCount), tentative) : null,
        byInstance: hasInstance ? readName(body.slice(-1), body.slice(0, -1), tentative) : null,
        byDescription: descriptionMatches ? readDescription() : null,
    };
}
