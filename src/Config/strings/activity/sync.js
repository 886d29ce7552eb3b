export default {
    held: "Kept for your review",
    decision: { accepted: "Accepted after review", rejected: "Rejected after review" },
    givenBack: "Gave the server back what it had lost",
    givenBackCount_one: "{{count}} record",
    givenBackCount_other: "{{count}} records",
};
