import { sum } from "../../../src/Rules/arithmetic.js";
import { cashIn } from "../../../src/Rules/counter/close.js";
import { NAMED, columnsOf, field, ofRecord } from "../columns.js";

const linesOf = ({ flows, unticked, elsewhere, payOuts }) => [
    ...flows.map(flow => ({ part: "recorded", ...flow })),
    ...unticked.map(line => ({ part: "unticked", method: "cash", ...line })),
    ...elsewhere.map(line => ({ part: "recorded elsewhere", method: "cash", ...line })),
    ...payOuts.map(line => ({ part: "paid out", method: "cash", ...line, amount: -line.amount })),
];

export default (numbers, facts) => {
    const { money, nameAt, heading } = columnsOf(numbers, facts);
    const total = name => close => numbers.money(sum(close[name], line => line.amount));
    const ofCloses = { source: "documents", kinds: ["close"] };
    const { Contact: _, ...ofClose } = heading;
    return {
        staff: { source: "staff", columns: NAMED },
        closes: {
            ...ofCloses,
            columns: {
                ...ofClose,
                Till: field("deviceId"),
                "Left by the last close": money("floatBefore"),
                "Float at the start": money("start"),
                "Float recorded as a payment": money("floatPaid"),
                "Cash recorded": close => numbers.money(cashIn(close.flows)),
                Unticked: total("unticked"),
                "Recorded elsewhere": total("elsewhere"),
                "Paid out": total("payOuts"),
                Expected: money("expected"),
                Counted: money("counted"),
                Difference: money("difference"),
                "Left in the drawer": money("float"),
                Note: field("note"),
            },
        },
        "close-lines": {
            ...ofCloses,
            parts: linesOf,
            columns: {
                ...ofRecord({ "Close id": field("id"), Number: field("number") }),
                Part: field("part"),
                Type: field("type"),
                Name: field("name"),
                Person: nameAt("personId"),
                Method: line => facts.nameOf(line.method) ?? line.method,
                "Money in": money("amount"),
            },
        },
    };
};
