import Placeholder from './Placeholder';

/** The state of a search that finds nothing. `subject` is a plural noun. */
export default function NoMatchesPlaceholder({ subject }) {
    return (
        <Placeholder
            icon="magnify"
            title={`No matching ${subject}`}
            message="Try fewer letters, or another part of the name."
        />
    );
}
