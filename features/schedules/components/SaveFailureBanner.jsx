import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { describeError } from '../../../utils/describeError.js';
import { FailureType } from '../editing/editorState.js';
import { describeHeldSchedule } from '../wording/describeChanges.js';

function describeCause(error) {
    return error
        ? describeError(error)
        : 'The controller accepted the save, but did not keep it as sent.';
}

/** Says why the draft is not in the controller, and what the controller holds. */
export default function SaveFailureBanner({ editor, display, nowWallClockMs }) {
    const { failure, original, draft, isConnected, isSaving, query } = editor;
    const renderAction = (label, onPress) => (
        <Button
            label={label}
            variant="secondary"
            isCompact
            isDisabled={!isConnected || isSaving}
            onPress={onPress}
        />
    );

    async function keepHeldSchedule() {
        if (await editor.confirmDiscard()) {
            editor.reload();
        }
    }

    switch (failure?.type) {
        case FailureType.CONFLICT: {
            const cause = failure.followsSave
                ? 'Someone else changed this schedule after your unfinished save, so it may hold a part of your changes.'
                : describeError({ code: ErrorCode.SCHEDULE_CHANGED });
            return (
                <Banner
                    tone="warning"
                    icon="account-edit-outline"
                    title="Changed by someone else"
                    message={`${cause} Reloading discards your changes.`}
                >
                    {renderAction('Reload', editor.reload)}
                </Banner>
            );
        }
        case FailureType.UNVERIFIED:
            return (
                <Banner
                    tone="warning"
                    title="Save not confirmed"
                    message="The controller may hold all, some or none of your changes. They are kept here, and Plenum checks as soon as it answers."
                >
                    {renderAction('Check now', query.refresh)}
                </Banner>
            );
        case FailureType.PARTIAL: {
            const lines = describeHeldSchedule(
                { original, draft, held: failure.held },
                nowWallClockMs,
                display.formatValue,
            );
            return (
                <Banner
                    tone="alarm"
                    title="Saved only in part"
                    message={[describeCause(failure.error), ...lines].join('\n')}
                >
                    {renderAction('Keep it as it is', keepHeldSchedule)}
                </Banner>
            );
        }
        case FailureType.UNCHANGED:
            return (
                <Banner
                    tone="alarm"
                    title="Not saved"
                    message={`${describeCause(failure.error)} Nothing was changed, and your edits are kept here.`}
                />
            );
        default:
            return null;
    }
}
