/** Folds case and accents, and turns separators into spaces, so that "sa t" finds "SA-T". */
function normalizeText(text) {
    return text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[\s_.:/-]+/g, ' ');
}

/** Returns `{ item, searchText }` for each item. Build it once; `searchItems` runs per keystroke. */
export function indexItems(items, getText) {
    return items.map((item) => ({ item, searchText: normalizeText(getText(item)) }));
}

/** Indexes points by name, ref and description. */
export function indexPoints(points) {
    return indexItems(
        points,
        ({ name, ref, description }) => `${name} ${ref} ${description ?? ''}`,
    );
}

/** Returns the items whose text has every word of `query`; phrases come first. */
export function searchItems(entries, query) {
    const phrase = normalizeText(query).trim();
    const words = phrase.split(' ');
    const phraseMatches = [];
    const wordMatches = [];
    for (const { item, searchText } of entries) {
        if (searchText.includes(phrase)) {
            phraseMatches.push(item);
        } else if (words.every((word) => searchText.includes(word))) {
            wordMatches.push(item);
        }
    }
    return phraseMatches.concat(wordMatches);
}
