export default {
    409: {
        skuTaken: "The SKU {{code}} already belongs to {{name}}.",
        barcodeTaken: "The barcode {{code}} already belongs to {{name}}.",
        categoryNameTaken: "There is already a category called {{name}}.",
        productLimit: "The free plan holds {{limit}} active products. Upgrade to Pro for more.",
    },
    422: {
        packNameTaken: "Another pack already has this name.",
        codeTwice: "This product already uses {{code}}. Each pack needs a barcode of its own.",
    },
};
