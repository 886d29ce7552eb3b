export default {
    422: {
        expenseRemoved: "This expense was removed. Put it back before you change it.",
        methodTaken: "There is already a payment method with this name.",
        closeTooLate: "The books can be closed up to yesterday at most.",
    },
};
