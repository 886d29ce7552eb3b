export default {
    rows: {
        product: row => ({ barcodes: [], packs: [], prices: {}, tracksStock: true, ...row }),
    },
};
