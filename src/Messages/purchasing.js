export default {
    409: {
        deliveryHasReturn: "Goods from this delivery have gone back. Reverse that return first.",
    },
    422: {
        overpaidDelivery: "What was paid cannot be more than the delivery's total.",
        sendBackTooMuch: "That is more {{name}} than is left of this delivery.",
    },
};
