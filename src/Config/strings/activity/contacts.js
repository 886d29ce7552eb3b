export default {
    payment: {
        in: "Payment from {{name}}",
        out: "Payment to {{name}}",
        in_plain: "Money in",
        out_plain: "Money out",
    },
    writeOff: "Write-off for {{name}}",
    charge: "Charge on the account of {{name}}",
    creditNote: "Credit note for {{name}}",
    advance: "Advance",
    opening: "Opening balance for {{name}}",
    merge: "Merged {{name}} into {{into}}",
    mergeDropped: "Could not merge {{name}} into {{into}}",
    unmerge: "Undid the merge of {{name}}",
};
