import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics';

export const haptics = {
    playSelection: () => selectionAsync(),
    playStep: () => impactAsync(ImpactFeedbackStyle.Light),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
    playError: () => notificationAsync(NotificationFeedbackType.Error),
};
