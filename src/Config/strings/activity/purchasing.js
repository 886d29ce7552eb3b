export default {
    delivery: "Received stock {{number}}",
    supplierReturn: "Sent goods back to {{name}}",
};
