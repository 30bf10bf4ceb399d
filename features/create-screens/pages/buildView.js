import { Buffer } from 'buffer';
import { buildEquipmentPage } from '../../../services/controller/views/layouts/buildEquipmentPage.js';
import {
    MAX_PAGE_COUNT,
    MAX_TEXT_LENGTH,
    MAX_VIEW_BYTES,
} from '../../../services/controller/views/viewSchema.js';
import { getUnitTitle, isMarkedDifference, listAssignedRoles } from '../draft/readDraft.js';
import { getRoleLabel } from '../recognition/equipmentKinds.js';
import { buildGroupedPages, GROUP_TITLES } from './buildGroupedPages.js';

const MAX_UNIT_PAGE_COUNT = 75;

/** Upper bounds on the JSON around an element's own text, and on the pages' ids and titles. */
const ELEMENT_OVERHEAD_BYTES = 90;
const RESERVED_BYTES = 48 * 1024;

function countBytes(value) {
    return Buffer.byteLength(JSON.stringify(value));
}

/** A renamed point keeps its earlier name until it is reviewed, which keeps it from being written. */
function createBinding(draft, ref) {
    const pointName = draft.earlierNames[ref] ?? draft.pointByRef.get(ref).name;
    return {
        pointRef: ref,
        pointName: pointName.slice(0, MAX_TEXT_LENGTH) || undefined,
        isDifference: isMarkedDifference(draft, ref) || undefined,
    };
}

function buildUnitPage(draft, unit, pageNumber) {
    const roles = listAssignedRoles(unit).map(([roleId, ref]) => [
        roleId,
        { ...createBinding(draft, ref), label: getRoleLabel(unit.kind, roleId) },
    ]);
    return buildEquipmentPage({
        id: `unit-${pageNumber}`,
        title: getUnitTitle(unit),
        type: unit.kind,
        roles: Object.fromEntries(roles),
    });
}

/**
 * Returns a tile for each point while they fit in a view, and the bytes left. Points with a role or
 * a mark go first, because outside the view they would lose their name check and their conversion.
 */
function fitTiles(draft, roleRefs) {
    const tiles = draft.points.map((point, index) => ({
        index,
        point,
        binding: createBinding(draft, point.ref),
    }));
    const isEssential = ({ point: { ref }, binding }) =>
        binding.isDifference || roleRefs.has(ref) || ref in draft.earlierNames;
    const tileByRef = new Map();
    let freeBytes = MAX_VIEW_BYTES - RESERVED_BYTES;
    for (const tile of [
        ...tiles.filter(isEssential),
        ...tiles.filter((tile) => !isEssential(tile)),
    ]) {
        const byteCount = countBytes(tile.binding) + ELEMENT_OVERHEAD_BYTES;
        if (byteCount > freeBytes) {
            break;
        }
        freeBytes -= byteCount;
        tileByRef.set(tile.point.ref, tile);
    }
    return { tileByRef, freeBytes };
}

/**
 * Builds the view of a draft: a schematic page for each unit, then pages of all other points.
 * Where the view's limits do not allow both, a point's tile comes before a unit's schematic.
 * @returns {{ view, undrawnUnitCount: number, omittedPointCount: number }}
 */
export function buildView(draft) {
    const units = draft.units.filter((unit) => listAssignedRoles(unit).length > 0);
    const listRefs = (unit) => listAssignedRoles(unit).map(([, ref]) => ref);
    const fitted = fitTiles(draft, new Set(units.flatMap(listRefs)));
    const { tileByRef } = fitted;
    const omittedPointCount = draft.points.length - tileByRef.size;

    const unitPages = [];
    const sectionByUnitId = new Map();
    let { freeBytes } = fitted;
    for (const unit of units.slice(0, MAX_UNIT_PAGE_COUNT)) {
        const page = buildUnitPage(draft, unit, unitPages.length + 1);
        const headingBytes = countBytes(page.title) + ELEMENT_OVERHEAD_BYTES;
        freeBytes -= countBytes(page) + Object.keys(GROUP_TITLES).length * headingBytes;
        if (freeBytes < 0) {
            break;
        }
        listRefs(unit).forEach((ref) => tileByRef.delete(ref));
        sectionByUnitId.set(unit.id, { index: unitPages.length, heading: page.title });
        unitPages.push(page);
    }

    const hasHeadings = unitPages.length > 1;
    const lastSection = { index: unitPages.length, heading: hasHeadings ? 'Other' : undefined };
    const tiles = [...tileByRef].map(([ref, tile]) => {
        const unitSection = hasHeadings ? sectionByUnitId.get(draft.unitIdByRef.get(ref)) : null;
        return { ...tile, section: unitSection ?? lastSection };
    });
    const groupedPages = buildGroupedPages(tiles, MAX_PAGE_COUNT - unitPages.length);
    return {
        view: { version: 'created', pages: [...unitPages, ...groupedPages] },
        undrawnUnitCount: units.length - unitPages.length,
        omittedPointCount,
    };
}
