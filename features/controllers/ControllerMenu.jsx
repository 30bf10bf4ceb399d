import { useRouter } from 'expo-router';

import MenuSheet from '../../components/MenuSheet';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useOwnOverrides } from '../../hooks/useOwnOverrides.js';
import { useControllersStore } from '../../hooks/useStores.js';
import { useShowError } from '../../hooks/useToast.js';
import { formatControllerAddress } from '../../utils/addresses.js';
import { formatCount } from '../../utils/numbers.js';

function describeDeletion(overrideCount) {
    const message =
        'Its cached view, the screens that you created, its activity record and its remembered username are deleted from this phone too.';
    if (overrideCount === 0) {
        return message;
    }
    return `${message} The controller keeps ${formatCount(overrideCount, 'override')} from this phone.`;
}

export default function ControllerMenu({ controller, onClose }) {
    const router = useRouter();
    const confirm = useConfirm();
    const showError = useShowError();
    const deleteController = useControllersStore((store) => store.deleteController);
    const overrideCount = useOwnOverrides(controller.id).length;

    async function confirmDeletion() {
        const isConfirmed = await confirm({
            title: `Delete ${controller.name}?`,
            message: describeDeletion(overrideCount),
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteController(controller.id).catch(showError);
        }
    }

    const items = [
        {
            icon: 'pencil-outline',
            title: 'Edit',
            onPress: () =>
                router.push({ pathname: '/controller-form', params: { id: controller.id } }),
        },
        {
            icon: 'history',
            title: 'Activity',
            onPress: () =>
                router.push({ pathname: '/activity', params: { controllerId: controller.id } }),
        },
        { icon: 'trash-can-outline', tone: 'alarm', title: 'Delete', onPress: confirmDeletion },
    ];
    return (
        <MenuSheet
            title={controller.name}
            subtitle={formatControllerAddress(controller)}
            items={items}
            onClose={onClose}
        />
    );
}
