export default {
    payment: {
        in: "Payment from {{name}}",
        out: "Payment to {{name}}",
        in_plain: "Money in",
        out_plain: "Money out",
    },
    writeOff: "Write-off for {{name}}",
    opening: "Opening balance for {{name}}",
    merge: "Merged {{name}} into {{into}}",
    mergeDropped: "Could not merge {{name}} into {{into}}",
    unmerge: "Undid the merge of {{name}}",
};
