export default {
    409: {
        priceLevelTaken: "You already have a price level called {{name}}.",
        saleVoided: "This sale has been voided.",
        saleHasReturn: "Part of this sale has been returned, so it cannot be voided.",
        returnTooMuch: "That is more {{name}} than is left to return on this sale.",
    },
    422: {
        discountTooLarge: "A discount cannot be more than the line's amount.",
        saleDiscountTooLarge: "The discount cannot be more than the sale comes to.",
        overpaidByCard: "Only cash can be more than the total.",
        priceNeeded: "{{name}} has no price. Type one.",
        creditNeedsCustomer: "Choose a customer for the part that is not paid.",
        returnedElsewhere:
            "Goods from this sale were returned at another location. Ask the owner to record this return.",
        accountNeedsCustomer: "This sale has no customer, so the money must be paid back.",
    },
};
