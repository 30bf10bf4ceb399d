import { useReview } from '../ReviewContext.js';
import DifferenceList from './DifferenceList';
import RenamedList from './RenamedList';
import { SectionId } from './sections.js';
import UnitEditor from './UnitEditor';

export default function SectionContent({ sectionId, onRemoved }) {
    const { draft } = useReview();
    if (sectionId === SectionId.RENAMED) {
        return <RenamedList />;
    }
    if (sectionId === SectionId.DIFFERENCES) {
        return <DifferenceList />;
    }
    const unit = draft.units.find(({ id }) => id === sectionId);
    return unit ? <UnitEditor unit={unit} onRemoved={onRemoved} /> : null;
}
