import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { describeOutcome, describeRelease, describeWrite } from './commandMessages.js';

/**
 * Write and Release, below what they will do or what the last command did. Release keeps its
 * position while disabled, so that a second tap on Write cannot land on it.
 */
export default function PointActions({ point, format, value, commands, isDisabled }) {
    const { writePriority, releasePriority, pendingKind, outcome } = commands;
    const canRelease = releasePriority !== null;
    const isOtherLevel = canRelease && releasePriority !== writePriority;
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
                {point.priorityArray && (
                    <Button
                        label={
                            isOtherLevel
                                ? `Release priority ${releasePriority}`
                                : 'Release override'
                        }
                        variant="secondary"
                        isDisabled={isBlocked || !canRelease}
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
