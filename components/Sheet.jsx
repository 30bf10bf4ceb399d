import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsTablet } from '../hooks/useIsTablet.js';
import SheetContent from './SheetContent';
import SheetFrame from './SheetFrame';

const TABLET_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A sheet above the current screen and the tab bar, with SheetContent's props. Mount it to open it. */
export default function Sheet({ isDraggable, ...contentProps }) {
    const isTablet = useIsTablet();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={isTablet ? TABLET_ORIENTATIONS : ['portrait']}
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
