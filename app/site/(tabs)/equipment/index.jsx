import ViewHostScreen from '../../../../features/views/ViewHostScreen';

export default function EquipmentRoute() {
    return <ViewHostScreen />;
}
