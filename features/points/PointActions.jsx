import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { describeOutcome, describeRelease, describeWrite } from './commandMessages.js';

/** Write and Release, below what they will do or what the last command did. */
export default function PointActions({ point, format, value, commands, isDisabled }) {
    const { writePriority, releasePriority, pendingKind, outcome } = commands;
    const canRelease = releasePriority !== null;
    const isBlocked = isDisabled || pendingKind !== null;
    return (
        <>
            {outcome ? (
                <Banner {...describeOutcome(outcome, format)} />
            ) : (
                <AppText variant="caption" tone="muted" isCentered>
                    {describeWrite(point, writePriority)}
                    {canRelease && ` ${describeRelease(point, releasePriority, format)}`}
                </AppText>
            )}
            <ButtonRow>
                {canRelease && (
                    <Button
                        label={
                            releasePriority === writePriority
                                ? 'Release override'
                                : `Release priority ${releasePriority}`
                        }
                        variant="secondary"
                        isDisabled={isBlocked}
                        isBusy={pendingKind === 'release'}
                        onPress={commands.releaseOverride}
                    />
                )}
                <Button
                    label={
                        value === undefined ? 'Write' : `Write ${format.formatExactValue(value)}`
                    }
                    isDisabled={isBlocked || value === undefined}
                    isBusy={pendingKind === 'write'}
                    onPress={() => commands.writeValue(value)}
                />
            </ButtonRow>
        </>
    );
}
