const yesNo = value => (value ? "yes" : "no");

/**
 * The columns of a product list, as `{ heading: cellOf(product) }`, under headings that the importer
 * reads back. `packCount` is the most packs that a product has.
 */
export const productColumns = (
    { money, quantity },
    { levels = [], packCount = 0, categoryName },
) => {
    const prices = (heading, pricedOf) => [
        [heading, product => money(pricedOf(product)?.price)],
        ...levels.map(({ id, name }) => [
            `${heading} (${name})`,
            product => money(pricedOf(product)?.prices[id]),
        ]),
    ];
    const pack = n => [
        [`Pack ${n + 1} name`, ({ packs }) => packs[n]?.name],
        [`Pack ${n + 1} size`, ({ packs }) => quantity(packs[n]?.size)],
        ...prices(`Pack ${n + 1} price`, ({ packs }) => packs[n]),
        [`Pack ${n + 1} barcode`, ({ packs }) => packs[n]?.barcode],
    ];
    return {
        Name: product => product.name,
        SKU: product => product.sku,
        Barcode: product => product.barcode,
        Category: product => categoryName(product.categoryId),
        Unit: product => product.unit,
        ...Object.fromEntries(prices("Price", product => product)),
        Taxable: product => yesNo(product.taxable),
        "Tax rate": product => quantity(product.taxRate),
        "Tax code": product => product.taxCode,
        "Reorder level": product => quantity(product.reorderLevel),
        "Tracks stock": product => yesNo(product.tracksStock),
        "Tracks expiry": product => yesNo(product.tracksExpiry),
        Archived: product => yesNo(product.archived),
        "Further barcodes": product => product.barcodes.join("; "),
        ...Object.fromEntries(Array.from({ length: packCount }, (_, n) => pack(n)).flat()),
    };
};
