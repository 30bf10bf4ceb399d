import { collectPointSettings } from './collectPointSettings.js';

/** Page height as a multiple of page width. It bounds the scroll length on any screen. */
const MAX_PAGE_ASPECT_RATIO = 200;
/** Absorbs floating-point error in `x + w`. */
const WIDTH_TOLERANCE_RATIO = 1.0001;

function listDuplicateIds(items, fieldName) {
    const seenIds = new Set();
    return items.flatMap(({ id }, index) => {
        const isDuplicate = seenIds.has(id);
        seenIds.add(id);
        return isDuplicate ? [{ path: [fieldName, index, 'id'], message: 'Duplicate id' }] : [];
    });
}

/** Returns the first rule that an element breaks within its page, as [fieldName, message]. */
function findElementProblem({ kind, x, y, w, h, style, pointRef, targetPageId }, pageWidth) {
    if (kind === 'value' && !pointRef) {
        return ['pointRef', 'Required for a value'];
    }
    if (kind === 'link' && !targetPageId) {
        return ['targetPageId', 'Required for a link'];
    }
    if (kind === 'button' && !pointRef && !targetPageId) {
        return ['pointRef', 'A button requires pointRef or targetPageId'];
    }
    if (style && kind !== (style === 'heading' ? 'label' : 'value')) {
        return ['style', `Style "${style}" does not apply to kind "${kind}"`];
    }
    if (x + w > pageWidth * WIDTH_TOLERANCE_RATIO) {
        return ['w', `x + w is ${x + w}, which exceeds the page width ${pageWidth}`];
    }
    if (y + h > pageWidth * MAX_PAGE_ASPECT_RATIO) {
        return ['h', `y + h exceeds ${MAX_PAGE_ASPECT_RATIO} times the page width ${pageWidth}`];
    }
    return null;
}

/** Returns the first rule that an element breaks across pages, as [fieldName, message]. */
function findReferenceProblem({ pointRef, pointName, targetPageId }, pageIds, settingsByRef) {
    if (targetPageId && !pageIds.has(targetPageId)) {
        return ['targetPageId', `No page has the id ${JSON.stringify(targetPageId)}`];
    }
    if (!pointRef) {
        return null;
    }
    const { min, max, pointName: expectedName } = settingsByRef.get(pointRef);
    if (min !== null && max !== null && min > max) {
        return ['min', `The range of ${pointRef} is empty: min ${min} exceeds max ${max}`];
    }
    if (pointName && pointName !== expectedName) {
        return ['pointName', `${pointRef} is also named ${JSON.stringify(expectedName)}`];
    }
    return null;
}

function listElementProblems(elements, pathPrefix, findProblem) {
    return elements.flatMap((element, index) => {
        const problem = findProblem(element);
        return problem
            ? [{ path: [...pathPrefix, 'elements', index, problem[0]], message: problem[1] }]
            : [];
    });
}

/** Checks the rules between the fields of a well-typed page. Returns { path, message }[]. */
export function listPageProblems({ elements, width }) {
    return [
        ...listDuplicateIds(elements, 'elements'),
        ...listElementProblems(elements, [], (element) => findElementProblem(element, width)),
    ];
}

/** Checks the rules between the pages of a well-typed view. Returns { path, message }[]. */
export function listViewProblems(view) {
    const pageIds = new Set(view.pages.map(({ id }) => id));
    const settingsByRef = collectPointSettings(view);
    return [
        ...listDuplicateIds(view.pages, 'pages'),
        ...view.pages.flatMap(({ elements }, pageIndex) =>
            listElementProblems(elements, ['pages', pageIndex], (element) =>
                findReferenceProblem(element, pageIds, settingsByRef),
            ),
        ),
    ];
}
