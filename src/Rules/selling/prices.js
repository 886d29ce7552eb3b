/** The id of the price level at which `customer` buys, or null for ordinary prices. */
export const levelOf = ({ priceLevels = [] }, customer) =>
    priceLevels.find(level => level.id === customer?.levelId && !level.archived)?.id ?? null;

/**
 * What the till charges at a price level for one of `product`, or for one of its packs. Zero means
 * that it has no price, or no longer has that pack.
 */
export const priceOf = (product, pack, levelId) => {
    const priced = pack ? product.packs?.find(one => one.id === pack.id) : product;
    return priced?.prices?.[levelId] || priced?.price || 0;
};
