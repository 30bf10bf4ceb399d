const FULL_LABEL_STYLES = ['tile', 'row'];

/** Orders the elements that show one point by how well their text describes it alone. */
function getLabelRank({ kind, style }) {
    if (kind === 'image') {
        return 0;
    }
    return !style || FULL_LABEL_STYLES.includes(style) ? 2 : 1;
}

function getPointElements(element) {
    const { id, kind, pointRef, statusRef } = element;
    if (kind !== 'value' && kind !== 'image') {
        return [];
    }
    const statusElement = { id: `${id}/status`, kind, pointRef: statusRef, text: null };
    return [...(pointRef ? [element] : []), ...(statusRef ? [statusElement] : [])];
}

/**
 * Returns the text equivalent of a page: its labels, links and buttons, and one `value` element for
 * each point that a value or a symbol shows. Decoration is left out.
 */
export function listPageRows(page) {
    const elementByRef = new Map();
    for (const element of page.elements.flatMap(getPointElements)) {
        const chosenElement = elementByRef.get(element.pointRef);
        if (!chosenElement || getLabelRank(element) > getLabelRank(chosenElement)) {
            elementByRef.set(element.pointRef, element);
        }
    }
    return page.elements.flatMap((element) => {
        const values = getPointElements(element)
            .filter(({ id, pointRef }) => elementByRef.get(pointRef).id === id)
            .map((pointElement) => ({ ...pointElement, kind: 'value' }));
        if (element.kind === 'value' || element.kind === 'image') {
            return element.targetPageId
                ? [...values, { ...element, id: `${element.id}/link`, kind: 'link' }]
                : values;
        }
        return element.kind !== 'label' || element.text ? [element] : [];
    });
}
