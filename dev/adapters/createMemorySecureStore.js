export function createMemorySecureStore(items = new Map()) {
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        async setItem(key, value) {
            items.set(key, value);
        },
        async deleteItem(key) {
            items.delete(key);
        },
    };
}
