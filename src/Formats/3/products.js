// A cost is no longer a field of the product. One that waits to be sent goes beside its patch.
const withoutCost = ({ cost, ...fields }) => fields;

export default {
    rows: {
        product: row => ({
            ...{ barcodes: [], packs: [], prices: {}, tracksStock: true },
            ...withoutCost(row),
            ...(row.stamps && { stamps: withoutCost(row.stamps) }),
        }),
    },
    patches: { product: withoutCost },
    payloads: {
        saveProduct: payload => ({
            cost: payload.patch.cost,
            ...payload,
            patch: withoutCost(payload.patch),
        }),
    },
};
