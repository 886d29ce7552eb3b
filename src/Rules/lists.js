/** The items in order, `size` at a time. */
export function* slicesOf(items, size) {
    for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** As `items.flatMap(listOf)`, which is several times slower, for what a first sync does to every record. */
export const flatMapped = (items, listOf) => {
    const all = [];
    for (let n = 0; n < items.length; n++) {
        const own = listOf(items[n], n);
        for (let m = 0; m < own.length; m++) all.push(own[m]);
    }
    return all;
};
