import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text` when it appears or changes, as `aria-live` does on Android. */
export function useAnnouncement(text) {
    useEffect(() => {
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
