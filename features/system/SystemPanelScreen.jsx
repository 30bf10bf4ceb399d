import SessionScreen from '../../components/SessionScreen';
import { SYSTEM_PANELS } from './systemPanels.js';

export default function SystemPanelScreen({ panelId }) {
    const { title, Panel } = SYSTEM_PANELS[panelId];
    return (
        <SessionScreen title={title}>
            <Panel />
        </SessionScreen>
    );
}
