import { useState } from 'react';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import { PRIORITY_COUNT, RESERVED_PRIORITY } from '../../constants/bacnetObjects.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { getPriorityName, MANUAL_OPERATOR_PRIORITY } from '../../utils/priorities.js';

const PRIORITIES = Array.from({ length: PRIORITY_COUNT }, (_, index) => index + 1);

function describePriority(priority) {
    const name = getPriorityName(priority);
    return priority === RESERVED_PRIORITY ? `Reserved for ${name.toLowerCase()} times` : name;
}

export default function WritePrioritySetting({ writePriority, onChange }) {
    const confirm = useConfirm();
    const [isChoosing, setIsChoosing] = useState(false);

    async function choosePriority(priority) {
        const isConfirmed =
            priority >= MANUAL_OPERATOR_PRIORITY ||
            (await confirm({
                title: `Write at priority ${priority}?`,
                message:
                    'Levels 1 to 7 outrank operators, and can defeat safety and equipment protection. Use one only when the site’s procedures call for it.',
                confirmLabel: `Use priority ${priority}`,
                isDestructive: true,
            }));
        if (isConfirmed) {
            setIsChoosing(false);
            onChange(priority);
        }
    }

    return (
        <>
            <RowGroup>
                <ListRow
                    icon="hand-back-right"
                    tone={writePriority < MANUAL_OPERATOR_PRIORITY ? 'warning' : 'accent'}
                    title="Write priority"
                    subtitle={[writePriority, getPriorityName(writePriority)]
                        .filter(Boolean)
                        .join(' · ')}
                    onPress={() => setIsChoosing(true)}
                />
            </RowGroup>
            {isChoosing && (
                <Sheet
                    title="Write priority"
                    subtitle="The lowest number wins. Operators use 8."
                    onClose={() => setIsChoosing(false)}
                >
                    <RowGroup>
                        {PRIORITIES.map((priority) => (
                            <ListRow
                                key={priority}
                                role="radio"
                                title={`Priority ${priority}`}
                                subtitle={describePriority(priority)}
                                aria-checked={priority === writePriority}
                                isDisabled={priority === RESERVED_PRIORITY}
                                onPress={() => choosePriority(priority)}
                                trailing={
                                    priority === writePriority && (
                                        <Icon name="check-circle" tone="accent" />
                                    )
                                }
                            />
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}
