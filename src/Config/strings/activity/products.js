export default {
    import: {
        customer_one: "Imported {{count}} customer",
        customer_other: "Imported {{count}} customers",
        supplier_one: "Imported {{count}} supplier",
        supplier_other: "Imported {{count}} suppliers",
    },
};
