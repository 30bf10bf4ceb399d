import { ScrollView } from 'react-native';

import { getScrollProps } from './scrollProps';

/** Scrolling content with a gap between children; `onRefresh` adds pull to refresh. */
export default function ScrollArea({ isRefreshing, onRefresh, ...scrollViewProps }) {
    return (
        <ScrollView
            {...scrollViewProps}
            {...getScrollProps({ isRefreshing, onRefresh, ...scrollViewProps })}
        />
    );
}
