export default {
    closedTill: "Till close {{number}}",
    tillCounted: "Counted {{amount}}",
    tillPaidOut: "Paid out {{amount}} for {{name}}",
};
