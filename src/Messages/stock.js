export default {
    422: {
        expiryNeeded: "{{name}} tracks expiry, so it needs an expiry date.",
        sameLocation: "Choose a different location to send it to.",
        sameProduct: "Choose a different product to convert it into.",
    },
};
