import { getUnitTitle } from '../draft/readDraft.js';

/** A section of the review is a unit, by its id, or one of these. */
export const SectionId = Object.freeze({ RENAMED: 'renamed', DIFFERENCES: 'differences' });

const TITLES = new Map([
    [SectionId.RENAMED, 'Renamed points'],
    [SectionId.DIFFERENCES, 'Temperature differences'],
]);

export const KIND_ICONS = {
    airHandler: 'hvac',
    vavBox: 'valve',
    fanCoil: 'fan',
    boilerPlant: 'water-boiler',
    chillerPlant: 'snowflake',
};

/** Returns null for a section that the draft does not have. */
export function getSectionTitle(draft, sectionId) {
    const unit = draft.units.find(({ id }) => id === sectionId);
    return unit ? getUnitTitle(unit) : (TITLES.get(sectionId) ?? null);
}

export function getDefaultSectionId(draft) {
    return draft.units[0]?.id ?? SectionId.DIFFERENCES;
}
