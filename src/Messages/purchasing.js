export default {
    409: {
        deliveryHasReturn: "Goods from this delivery have gone back. Reverse that return first.",
        orderSupplierFixed: "Part of this order has come, so its supplier cannot change.",
    },
    422: {
        costOrAmount: "Give either a unit cost or an amount.",
        billDiscountTooLarge: "The discount cannot be more than the bill.",
        overpaidDelivery: "What was paid cannot be more than the delivery's total.",
        sendBackTooMuch: "That is more {{name}} than is left of this delivery.",
    },
};
