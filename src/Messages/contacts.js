export default {
    409: {
        billWrittenOff: "This bill has a write-off against it. Reverse the write-off first.",
    },
    422: {
        beforeBill: "The date cannot be before the bill that it settles.",
        openingSign: "Type it without a minus, and choose who owes.",
        wrongParty: "Customers and suppliers cannot be mixed here.",
        writeOffTooLarge: "A write-off cannot be more than what is owed.",
        mergeLoop: "These two are already merged.",
    },
};
