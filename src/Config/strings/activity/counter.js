export default {
    closedTill: "Till close {{number}}",
    tillPaidOut: "Paid out {{amount}} for {{name}}",
};
