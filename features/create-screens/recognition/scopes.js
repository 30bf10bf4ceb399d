import { EQUIPMENT_KINDS } from './equipmentKinds.js';
import { findNamedKind, parseName } from './parseName.js';
import { hasMeaning, spellsTag } from './tokenizeName.js';

const MIN_MENTION_RATIO = 2;

/**
 * A scope is what the points of one unit have in common: a prefix, a Structured View, a program
 * number, or only the controller. Its fields:
 * - `key`: equal for "AHU-1" and "ahu_01"; empty for the controller itself
 * - `label`: the prefix or the view's name as written; a prefix also has a `shortLabel`, without its path
 * - `hintedKind`: the kind that the prefix, the view or the controller's name suggests, or null
 * - `mentionedKind`: only for the controller, a kind that its points' names mention far more than others
 * - `isNamed`: that name is the unit's own, not that of something above it
 * - `isTagged`: the prefix ends in an equipment tag such as "AHU-1", which settles the kind
 * - `isTentative`: a number that may identify a room, or may only count pumps or sensors
 */

export function getTokensKey(tokens) {
    return tokens.map((token) => token.text).join(' ');
}

function findMentionedKind(names) {
    const [first, second] = Object.entries(EQUIPMENT_KINDS)
        .map(([kind, { markerTags }]) => ({
            kind,
            count: names.filter(({ tokens }) => markerTags.some((tag) => spellsTag(tokens, tag)))
                .length,
        }))
        .sort((left, right) => right.count - left.count);
    return first.count > second.count * MIN_MENTION_RATIO ? first.kind : null;
}

export function createControllerScope(deviceName, names) {
    const hintedKind = findNamedKind(parseName(deviceName).tokens);
    return {
        key: '',
        label: '',
        hintedKind,
        mentionedKind: findMentionedKind(names),
        isNamed: true,
        isTagged: false,
        isTentative: false,
    };
}

export function createProgramScope({ hintedKind }, programNumber) {
    return {
        key: `/${programNumber}`,
        label: programNumber,
        hintedKind,
        isNamed: false,
        isTagged: false,
        isTentative: false,
    };
}

/** Returns the scope of `prefix`, which is a run of the tokens of `text`, inside `parentScope`. */
export function createPrefixScope(parentScope, text, prefix, { isTagged, isTentative = false }) {
    if (prefix.length === 0) {
        return parentScope;
    }
    const ownTokens = isTagged ? prefix.slice(findTagStart(prefix)) : prefix;
    const namedKind = findNamedKind(ownTokens);
    const end = prefix.at(-1).end;
    return {
        key: `${isTagged ? '' : parentScope.key}/${getTokensKey(prefix)}`,
        label: text.slice(prefix[0].start, end),
        shortLabel: text.slice(ownTokens[0].start, end).split('/').at(-1),
        hintedKind: isTagged ? namedKind : (namedKind ?? parentScope.hintedKind),
        isNamed: isTagged,
        isTagged,
        isTentative,
    };
}

function findTagStart(prefix) {
    return prefix.findLastIndex(
        (token) => !token.isNumber && token.text.length > 1 && !hasMeaning(token, 'zone'),
    );
}

/** A view named only with vocabulary ("Inputs", "Temperatures") sorts points; it is not a unit. */
function createViewScope({ ref, name }) {
    const { tokens, prefix } = parseName(name);
    const hintedKind = findNamedKind(tokens);
    if (!hintedKind && prefix.length === 0 && !tokens.some((token) => token.isNumber)) {
        return null;
    }
    return {
        key: ref,
        label: name,
        hintedKind,
        isNamed: true,
        isTagged: false,
        isTentative: false,
    };
}

/**
 * Returns Map<point ref, { scope, annotation }> for the members of Structured Views. A point's scope
 * is the nearest enclosing view that names a kind of equipment, else the nearest that can be a unit.
 */
export function indexStructuredViews(structuredViews) {
    const parentByRef = new Map();
    for (const view of structuredViews) {
        const scope = createViewScope(view);
        view.memberRefs.forEach((memberRef, index) => {
            const knownParent = parentByRef.get(memberRef);
            if (!knownParent || (!knownParent.scope?.hintedKind && scope?.hintedKind)) {
                const annotation = view.annotations?.[index] ?? '';
                parentByRef.set(memberRef, { viewRef: view.ref, scope, annotation });
            }
        });
    }
    const membershipByRef = new Map();
    for (const [ref, { annotation }] of parentByRef) {
        const ancestors = new Set();
        let parent = parentByRef.get(ref);
        while (parent && !ancestors.has(parent)) {
            ancestors.add(parent);
            parent = parentByRef.get(parent.viewRef);
        }
        const scopes = [...ancestors].map(({ scope }) => scope).filter(Boolean);
        const scope = scopes.find(({ hintedKind }) => hintedKind) ?? scopes[0];
        membershipByRef.set(ref, { scope, annotation });
    }
    return membershipByRef;
}
