import { Modal } from 'react-native';

import SheetFrame from './SheetFrame';

/** A SheetFrame above the current screen and the tab bar. Mount it to open it. */
export default function Sheet(frameProps) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={frameProps.onClose}
        >
            <SheetFrame {...frameProps} />
        </Modal>
    );
}
