const NUMBER_WIDTH = 10;

/** Returns `items` sorted by `name`, with "VAV-2" before "VAV-10". Intl.Collator is slow on Hermes. */
export function sortByName(items) {
    return items
        .map((item) => ({
            item,
            key: item.name
                .toLowerCase()
                .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0')),
        }))
        .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
        .map(({ item }) => item);
}
