import { EQUIPMENT_KINDS } from './equipmentKinds.js';
import { ROLES } from './roles.js';
import { WHOLE_NAME_MEANINGS } from './vocabulary.js';

const MAX_INTERPRETATION_COUNT = 32;

/** Tags that any name may carry. They only rank the candidates for one role. */
const SCORE_BY_RANKING_TAG = { effective: 45, local: -1, dial: -25, network: -25 };
const RANKING_TAGS = Object.keys(SCORE_BY_RANKING_TAG).join(' ');
/** A room unit's "supply air" may be the air that it receives; "discharge air" never is. */
const SCORE_BY_LOCATION_TAG = { system: 2, secondary: 1, discharge: 1 };
const PATTERN_STEP_SCORE = -10;
const USUAL_DIRECTION_SCORE = 4;
const SINGLE_SOURCE_SCORE = -3;
const IMPLIED_QUANTITY_SCORE = -2;
const UNUSUAL_UNITS_SCORE = -30;
const COMMAND_SCORE = 1;
const FEEDBACK_SCORE = -1;
const MEASURED_CLASSES = ['temperature', 'humidity', 'pressure', 'airflow', 'concentration'];
const QUANTITY_TAGS = ['temp', 'humidity', 'pressure', 'flow'];

function compileRules(kind) {
    const {
        roleIds,
        contextTags,
        foreignTags = [],
        extraPatterns,
        ownPatterns,
    } = EQUIPMENT_KINDS[kind];
    return roleIds.flatMap((roleId) => {
        const role = ROLES[roleId];
        const patterns = ownPatterns?.[roleId] ?? role.patterns;
        return [...patterns, ...(extraPatterns[roleId] ?? [])].map((pattern, rank) => ({
            roleId,
            role,
            rank,
            terms: pattern
                .split(' ')
                .filter((term) => !term.startsWith('!'))
                .map((term) => term.split('|')),
            allowedTags: new Set(
                `${pattern} ${role.optional} ${contextTags} ${RANKING_TAGS}`
                    .split(/[ |]+/)
                    .filter((tag) => !foreignTags.includes(tag) && !pattern.includes(`!${tag}`)),
            ),
        }));
    });
}

const rulesByKind = Object.fromEntries(
    Object.keys(EQUIPMENT_KINDS).map((kind) => [kind, compileRules(kind)]),
);

/**
 * Lists the ways to read `tokens`, each a list of distinct tags. Names seldom repeat themselves, so
 * they are grouped by their number of repeats, fewest first: the "SP" of "Static SP" is a setpoint.
 */
function groupInterpretations(tokens) {
    let interpretations = [[]];
    for (const { meanings } of tokens) {
        if (meanings) {
            interpretations = interpretations.flatMap((tags) =>
                meanings.map((added) => [...tags, ...added]),
            );
        }
        if (interpretations.length > MAX_INTERPRETATION_COUNT) {
            return [];
        }
    }
    const words = tokens.filter((token) => !token.isNumber);
    if (words.length === 1 && Object.hasOwn(WHOLE_NAME_MEANINGS, words[0].text)) {
        interpretations.push(WHOLE_NAME_MEANINGS[words[0].text].split(' '));
    }
    const groups = [];
    for (const tags of interpretations) {
        const distinctTags = [...new Set(tags)];
        (groups[tags.length - distinctTags.length] ??= []).push(distinctTags);
    }
    return groups.filter(Boolean);
}

function fitsRule({ role, terms, allowedTags }, tags, { measure, direction, impliedTags }) {
    // An analog output that is named like a sensor usually sends a setpoint to other equipment.
    const isOutputAsSensor =
        role.direction === 'input' && direction === 'output' && impliedTags.includes('@analog');
    // "SAT status" in °F is the reading itself; without units it may be the sensor's health.
    // An analog "Reheat start" is a threshold, not a command.
    const isAllowed = (tag) =>
        allowedTags.has(tag) ||
        (tag === 'status' && MEASURED_CLASSES.includes(measure)) ||
        (tag === 'twoState' && !impliedTags.includes('@analog'));
    return (
        tags.every(isAllowed) &&
        role.measures.includes(measure) &&
        !isOutputAsSensor &&
        terms.every((term) =>
            term.some((tag) => tags.includes(tag) || impliedTags.includes(tag)),
        ) &&
        terms.some((term) => term.some((tag) => tags.includes(tag)))
    );
}

function scoreMatch({ role, rank, terms }, tags, { measure, direction, impliedTags }) {
    let score = rank * PATTERN_STEP_SCORE;
    if (impliedTags.includes('@analog') && measure !== role.measures[0]) {
        score += UNUSUAL_UNITS_SCORE;
    }
    for (const tag of tags) {
        const isRequired = terms.some((term) => term.includes(tag));
        score += SCORE_BY_RANKING_TAG[tag] ?? SCORE_BY_LOCATION_TAG[tag] ?? 0;
        score += !isRequired && (tag === 'boiler' || tag === 'chiller') ? SINGLE_SOURCE_SCORE : 0;
    }
    if (role.direction === direction) {
        score += USUAL_DIRECTION_SCORE;
    }
    if (QUANTITY_TAGS.some((tag) => impliedTags.includes(tag) && !tags.includes(tag))) {
        score += IMPLIED_QUANTITY_SCORE;
    }
    // An actuator's command can be overridden from its tile; its feedback cannot.
    if (role.direction === 'output') {
        score += tags.includes('command') || tags.includes('output') ? COMMAND_SCORE : 0;
        score += tags.includes('feedback') || tags.includes('status') ? FEEDBACK_SCORE : 0;
    }
    return score;
}

/** Keeps the matches only if they agree on what the point is; its object type can settle that. */
function dropAmbiguousMatches(matches, direction) {
    const isUnambiguous = (candidates) =>
        candidates.filter(({ roleId }) => !ROLES[roleId].series?.ordinal).length <= 1;
    if (isUnambiguous(matches)) {
        return matches;
    }
    const usualMatches = matches.filter(({ roleId }) => ROLES[roleId].direction === direction);
    return isUnambiguous(usualMatches) ? usualMatches : [];
}

function matchKind(kind, interpretations, pointClass) {
    const matchByRoleId = new Map();
    for (const tags of interpretations) {
        for (const rule of rulesByKind[kind]) {
            if (fitsRule(rule, tags, pointClass)) {
                const score = scoreMatch(rule, tags, pointClass);
                if (score > (matchByRoleId.get(rule.roleId)?.score ?? -Infinity)) {
                    matchByRoleId.set(rule.roleId, { roleId: rule.roleId, score, tags });
                }
            }
        }
    }
    return [...matchByRoleId.values()];
}

/**
 * Finds the role that the known words `tokens` describe on each kind of equipment, for a point of
 * `pointClass` (see classifyPoint.js). Returns { [kind]: [{ roleId, score, tags }] } or null. A list
 * has two entries only for a first and second pump, boiler or chiller, which their numbers separate.
 */
export function matchRoles(tokens, pointClass) {
    for (const interpretations of groupInterpretations(tokens)) {
        const entries = Object.keys(EQUIPMENT_KINDS).map((kind) => [
            kind,
            matchKind(kind, interpretations, pointClass),
        ]);
        if (entries.some(([, matches]) => matches.length > 0)) {
            return Object.fromEntries(
                entries.map(([kind, matches]) => [
                    kind,
                    dropAmbiguousMatches(matches, pointClass.direction),
                ]),
            );
        }
    }
    return null;
}
