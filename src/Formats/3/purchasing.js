// Format 2 noted on each line how it had moved the average cost, and listed every payment method.

const withoutAverages = ({ costBefore: _b, costAfter: _a, stockAfter: _s, ...line }) => line;

const delivery = ({ lines, tenders, ...rest }) => ({
    ...rest,
    lines: lines.map(withoutAverages),
    tenders: Object.fromEntries(Object.entries(tenders).filter(([, amount]) => amount > 0)),
});

export default { documents: { delivery }, payloads: { delivery } };
