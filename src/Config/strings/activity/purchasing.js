export default {
    delivery: "Received stock {{number}}",
    supplierInvoice: "Invoice {{number}}",
    billPart: {
        discount: "Discount {{amount}}",
        charges: "Charges {{amount}}",
        tax: "Tax {{amount}}",
    },
    freeGoods: "Free: {{goods}}",
    supplierReturn: "Sent goods back to {{name}}",
};
