import { useWindowDimensions } from 'react-native';

import { sizes } from '../constants/theme.js';

export function useIsTablet() {
    const { width, height } = useWindowDimensions();
    return Math.min(width, height) >= sizes.tabletShortSide;
}
