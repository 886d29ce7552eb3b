export default {
    import: {
        customer_one: "Imported {{count}} customer",
        customer_other: "Imported {{count}} customers",
        supplier_one: "Imported {{count}} supplier",
        supplier_other: "Imported {{count}} suppliers",
        product_one: "Imported {{count}} product",
        product_other: "Imported {{count}} products",
        changed: "Already there, and updated: {{count}}",
        recoded: "Codes taken on another device: {{count}}",
        archived: "Archived for the plan's limit: {{count}}",
    },
};
