/** The items in order, `size` at a time. */
export function* slicesOf(items, size) {
    for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
