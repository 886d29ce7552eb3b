export default {
    adjustUp: "Added {{goods}}",
    adjustDown: "Removed {{goods}}",
    reasons: { damage: "Damage", loss: "Loss", correction: "Correction", other: "Other" },
    transfer: "Transferred {{goods}}",
    route: "From {{from}} to {{to}}",
    convert: "Converted {{goods}}",
    into: "Into {{goods}}",
    count_one: "Counted {{count}} product",
    count_other: "Counted {{count}} products",
    countLine: "{{name}}: found {{counted}}, expected {{expected}}",
    noVariance: "No differences",
};
