export default {
    403: {
        priceLimit: "The owner does not allow changing prices ({{name}}).",
        amountLimit: "The owner does not allow typing an amount with no product ({{name}}).",
        discountLimit: "The owner allows at most {{most}}% off a price ({{name}}).",
        creditLimitKept: "The owner does not allow selling past a customer's credit limit.",
        expiredLimit: "The owner does not allow selling expired stock ({{name}}).",
        wrongPin: "Wrong PIN. Try again.",
        pinWaitSeconds: "Too many wrong tries. Wait {{seconds}} seconds.",
        pinWaitMinutes: "Too many wrong tries. Wait {{minutes}} minutes.",
        pinBlocked: "This PIN no longer works. Sign in again to choose a new one.",
    },
    409: {
        staffNameTaken: "You already have someone called {{name}}. Add a surname or an initial.",
        notLatestClose: "This till has been closed again since. Reverse its latest close first.",
    },
    422: {
        badPin: "A PIN is {{length}} digits.",
        pinsDiffer: "The two PINs were not the same. Start again.",
        pinNeeded: "Choose your own PIN first.",
        floatAboveCount: "You cannot leave more in the drawer than you counted.",
    },
};
