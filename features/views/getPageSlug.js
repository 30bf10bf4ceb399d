/** Returns a page id as a route segment. The router would normalize or decode ".." and "%41". */
export function getPageSlug(pageId) {
    return pageId.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}
