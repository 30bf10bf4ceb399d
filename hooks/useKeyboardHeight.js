import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the distance in points from the window's bottom edge to the keyboard's top, or 0. */
export function useKeyboardHeight() {
    const insets = useSafeAreaInsets();
    const [height, setHeight] = useState(0);
    // Android has no "will" events, and reports the height above its navigation bar.
    const isAndroid = Platform.OS === 'android';

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', (event) =>
                setHeight(event.endCoordinates.height),
            ),
            Keyboard.addListener(isAndroid ? 'keyboardDidHide' : 'keyboardWillHide', () =>
                setHeight(0),
            ),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, [isAndroid]);

    return isAndroid && height > 0 ? height + insets.bottom : height;
}
