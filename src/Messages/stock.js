export default {
    422: {
        expiryNeeded: "{{name}} tracks expiry, so it needs an expiry date.",
        foundExpired:
            "Stock that is found cannot be booked as expired. Check the date of {{name}}.",
        keepsNoStock: "{{name}} does not track stock.",
        sameLocation: "Choose a different location to send it to.",
        sameProduct: "Choose a different product to convert it into.",
    },
};
