import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws above every screen and sheet. iOS cannot present a Modal from a view controller that is
 * already presenting one, so there the content is attached to the window.
 */
export default function TopLayer({ onRequestClose, children }) {
    if (Platform.OS === 'ios') {
        return <FullWindowOverlay>{children}</FullWindowOverlay>;
    }
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onRequestClose}
        >
            {children}
        </Modal>
    );
}
