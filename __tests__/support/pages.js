/** The items of every page of a list. */
export const everyPage = async (shop, list, options) => {
    const items = [];
    for (let offset = 0; offset !== null;) {
        const page = await list(shop, { ...options, offset });
        items.push(...page.items);
        offset = page.next;
    }
    return items;
};
