import { Modal } from 'react-native';

import SheetContent from './SheetContent';
import SheetFrame from './SheetFrame';

/** A sheet above the current screen and the tab bar, with SheetContent's props. Mount it to open it. */
export default function Sheet({ isDraggable, ...contentProps }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={contentProps.onClose}
        >
            <SheetFrame isDraggable={isDraggable} onClose={contentProps.onClose}>
                <SheetContent {...contentProps} />
            </SheetFrame>
        </Modal>
    );
}
