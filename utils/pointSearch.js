/** Folds case and accents, and turns separators into spaces, so that "sa t" finds "SA-T". */
function normalizeText(text) {
    return text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[\s_.:/-]+/g, ' ');
}

/** Returns `{ point, searchText }` for each point. Build it once; `searchPoints` runs per keystroke. */
export function indexPoints(points) {
    return points.map((point) => ({
        point,
        searchText: normalizeText(`${point.name} ${point.ref} ${point.description ?? ''}`),
    }));
}

/** Returns the points whose name, ref or description has every word of `query`; phrases come first. */
export function searchPoints(entries, query) {
    const phrase = normalizeText(query).trim();
    const words = phrase.split(' ');
    const phraseMatches = [];
    const wordMatches = [];
    for (const { point, searchText } of entries) {
        if (searchText.includes(phrase)) {
            phraseMatches.push(point);
        } else if (words.every((word) => searchText.includes(word))) {
            wordMatches.push(point);
        }
    }
    return phraseMatches.concat(wordMatches);
}
