import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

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
            {/* A tab screen has no bottom inset, but a sheet covers the tab bar. */}
            <SafeAreaProvider>
                <SheetFrame isDraggable={isDraggable} onClose={contentProps.onClose}>
                    <SheetContent {...contentProps} />
                </SheetFrame>
            </SafeAreaProvider>
        </Modal>
    );
}
