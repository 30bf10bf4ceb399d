import { FlatList } from 'react-native';

import { getScrollProps } from './scrollProps';

const WINDOW_SIZE_IN_SCREENS = 5;

/** A FlatList with a gap between rows; `onRefresh` adds pull to refresh. */
export default function VirtualList({ isRefreshing, onRefresh, ...listProps }) {
    return (
        <FlatList
            windowSize={WINDOW_SIZE_IN_SCREENS}
            {...listProps}
            {...getScrollProps({ isRefreshing, onRefresh, ...listProps })}
        />
    );
}
