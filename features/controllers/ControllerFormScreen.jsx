import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollArea from '../../components/ScrollArea';
import { useControllersStore } from '../../hooks/useStores.js';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges.js';
import { MAX_NAME_LENGTH } from '../../services/storage/controllerSchema.js';
import { describeError } from '../../utils/describeError.js';
import ControllerFields from './ControllerFields';
import { createFormValues, parseEndpoint, parseFormValues } from './controllerForm.js';
import DiscoverButton from './DiscoverButton';
import DiscoverySheet from './DiscoverySheet';
import PermissionBanner from './PermissionBanner';

export default function ControllerFormScreen() {
    const router = useRouter();
    const { id, discover } = useLocalSearchParams();
    const controller = useControllersStore(({ controllers }) =>
        controllers.find((other) => other.id === id),
    );
    const saveController = useControllersStore((store) => store.saveController);
    const [values, setValues] = useState(() => createFormValues(controller));
    const [showsErrors, setShowsErrors] = useState(false);
    const [isDiscovering, setIsDiscovering] = useState(discover === 'true');
    const [isSaving, setIsSaving] = useState(false);
    const [saveError, setSaveError] = useState(null);
    const inputsByField = useRef({});
    const { allowLeaving } = useUnsavedChanges(!shallow(values, createFormValues(controller)));
    const { fields, errors = {} } = parseFormValues(values);

    function showErrorAt(field) {
        setShowsErrors(true);
        inputsByField.current[field].focus();
    }

    function startDiscovery() {
        if (errors.bbmd) {
            showErrorAt('bbmd');
        } else {
            setIsDiscovering(true);
        }
    }

    function fillFromDevice(device) {
        const { bbmd, isViewOnly, remembersUsername } = values;
        const name = values.name.trim() || device.name.slice(0, MAX_NAME_LENGTH);
        setValues({ ...createFormValues(device), name, bbmd, isViewOnly, remembersUsername });
        setIsDiscovering(false);
    }

    async function submitForm() {
        if (!fields) {
            showErrorAt(Object.keys(values).find((field) => field in errors));
            return;
        }
        setIsSaving(true);
        try {
            await saveController(fields, controller?.id);
            allowLeaving();
            router.back();
        } catch (error) {
            setSaveError(error);
            setIsSaving(false);
        }
    }

    const footer = (
        <>
            {saveError && (
                <Banner tone="alarm" title="Not saved" message={describeError(saveError)} />
            )}
            <ButtonRow>
                <DiscoverButton onPress={startDiscovery} />
                <Button label="Save" icon="check" isBusy={isSaving} onPress={submitForm} />
            </ButtonRow>
        </>
    );

    return (
        <Screen
            header={
                <ScreenHeader
                    title={controller ? 'Edit controller' : 'Add controller'}
                    onBack={() => router.back()}
                />
            }
            footer={footer}
        >
            <ScrollArea>
                <PermissionBanner />
                <ControllerFields
                    values={values}
                    errors={showsErrors ? errors : {}}
                    onInputMounted={(field, input) => {
                        inputsByField.current[field] = input;
                    }}
                    onChange={(changes) => setValues((previous) => ({ ...previous, ...changes }))}
                />
            </ScrollArea>
            {isDiscovering && (
                <DiscoverySheet
                    bbmd={parseEndpoint(values.bbmd).endpoint}
                    onSelect={fillFromDevice}
                    onClose={() => setIsDiscovering(false)}
                />
            )}
        </Screen>
    );
}
