import { ROLES } from './roles.js';
import { getTokensKey } from './scopes.js';

const NUMBERED_SCORE = -3;
const NUMBERED_COMPONENT_SCORE = 0.5;
const NUMBER_WIDTH = 8;

/** A plant's own pumps come first, then secondary pumps, then a boiler's or chiller's. */
const PUMP_ORDER_TAGS = ['secondary', 'boiler', 'chiller'];

function listNumbers(tokens) {
    return tokens.filter((token) => token.isNumber).map((token) => token.text);
}

/** Returns a sortable id of the fan, pump or source that a candidate names; null for a whole plant. */
function getComponentId({ tokens, tags }, series) {
    if (!series.tags.some((tag) => tags.includes(tag))) {
        return null;
    }
    const componentIndex = tokens.findLastIndex((token) =>
        token.meanings?.some((meaning) => series.tags.some((tag) => meaning.includes(tag))),
    );
    // A longer number elsewhere in the name ("RF Cmd 03") is a terminal or a revision.
    const numberToken = tokens[componentIndex + 1]?.isNumber
        ? tokens[componentIndex + 1]
        : tokens.find(({ isNumber, start, end }) => isNumber && end - start === 1);
    const number = numberToken?.text ?? '1';
    const order =
        series.id === 'pump' ? PUMP_ORDER_TAGS.findIndex((tag) => tags.includes(tag)) : -1;
    return `${order + 1} ${number.padStart(NUMBER_WIDTH, '0')}`;
}

/** Returns Map<series id, sorted component ids>, so that pumps 3 and 4 are the first and second. */
function listComponentIds(candidatesByRoleId) {
    const idsBySeries = new Map();
    for (const [roleId, candidates] of candidatesByRoleId) {
        const { series } = ROLES[roleId];
        if (series) {
            const ids = candidates.map((candidate) => getComponentId(candidate, series));
            const knownIds = idsBySeries.get(series.id) ?? [];
            idsBySeries.set(series.id, [...new Set([...knownIds, ...ids.filter(Boolean)])].sort());
        }
    }
    return idsBySeries;
}

function keepComponent(candidates, series, componentIds) {
    return candidates
        .filter((candidate) => {
            const id = getComponentId(candidate, series);
            return id === null ? series.ordinal === 0 : id === componentIds[series.ordinal];
        })
        .map((candidate) => addNumberScore(candidate, NUMBERED_COMPONENT_SCORE));
}

function addNumberScore(candidate, numberScore) {
    const isNumbered = candidate.tokens.some((token) => token.isNumber);
    return isNumbered ? { ...candidate, score: candidate.score + numberScore } : candidate;
}

/** None of "Zone 1 temp" and "Zone 2 temp" is the zone temperature of the unit. */
function dropNumberedSiblings(candidates) {
    const numbersByTags = new Map();
    for (const { tags, tokens } of candidates) {
        const numbers = listNumbers(tokens).join();
        if (numbers !== '') {
            const key = tags.join();
            numbersByTags.set(key, (numbersByTags.get(key) ?? new Set()).add(numbers));
        }
    }
    return candidates
        .filter(
            ({ tags, tokens }) =>
                listNumbers(tokens).length === 0 || numbersByTags.get(tags.join()).size === 1,
        )
        .map((candidate) => addNumberScore(candidate, NUMBERED_SCORE));
}

/**
 * Tied wordings ("OaTemp", "OAT") are each right, so the first is taken. A tie between equal names or
 * different numbers is between different sensors or equipment, and returns null.
 */
function findBest(candidates) {
    const bestScore = candidates.reduce((best, { score }) => Math.max(best, score), -Infinity);
    const bestCandidates = candidates.filter(({ score }) => score === bestScore);
    const wordings = new Set(bestCandidates.map(({ tokens }) => getTokensKey(tokens)));
    const numbers = new Set(bestCandidates.map(({ tokens }) => listNumbers(tokens).join()));
    return wordings.size === bestCandidates.length && numbers.size === 1 ? bestCandidates[0] : null;
}

function meetsPrerequisite([roleId, { tags }], assignments) {
    const { prerequisite } = ROLES[roleId];
    return (
        !prerequisite ||
        prerequisite.roleIds.some((id) => assignments.has(id)) ||
        prerequisite.tags.some((tag) => tags.includes(tag))
    );
}

/**
 * Gives each role of `kind` to the one best point among `readings` (see readPoint.js).
 * Returns Map<roleId, { ref, tags }>.
 */
export function assignRoles(kind, readings) {
    const candidatesByRoleId = new Map();
    for (const { ref, tokens, matches, baseScore } of readings) {
        for (const { roleId, score, tags } of matches[kind]) {
            if (!candidatesByRoleId.has(roleId)) {
                candidatesByRoleId.set(roleId, []);
            }
            candidatesByRoleId.get(roleId).push({ ref, tokens, tags, score: score + baseScore });
        }
    }
    const componentIds = listComponentIds(candidatesByRoleId);
    const assignments = new Map();
    for (const [roleId, candidates] of candidatesByRoleId) {
        const { series } = ROLES[roleId];
        const best = findBest(
            series
                ? keepComponent(candidates, series, componentIds.get(series.id))
                : dropNumberedSiblings(candidates),
        );
        if (best) {
            assignments.set(roleId, best);
        }
    }
    return new Map([...assignments].filter((entry) => meetsPrerequisite(entry, assignments)));
}
