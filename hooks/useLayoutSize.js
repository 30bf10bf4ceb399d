import { useState } from 'react';

/** Returns a view's `{ width, height }`, which is 0 until its first layout, and its `onLayout`. */
export function useLayoutSize() {
    const [size, setSize] = useState({ width: 0, height: 0 });
    return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
