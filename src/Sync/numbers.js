// A file that has gone back in time, as an old copy has, must not use its numbers a second time.

/** A counter in `meta` is named after its series: `last` for sales, `lastP` for payments. */
const COUNTER = /^last[A-Z]*$/;

export const countersOf = meta =>
    Object.fromEntries(Object.entries(meta).filter(([name]) => COUNTER.test(name)));

export const raiseCounter = (meta, name, used) => {
    if (used > (meta[name] ?? 0)) Object.assign(meta, { [name]: used, wentBack: true });
};

/** Moves the counters past this device's numbers among pulled records. */
export const passUsedNumbers = (meta, records) => {
    const start = `${meta.prefix}-`;
    for (const { number } of records) {
        const parts = number?.startsWith(start) && /-([A-Z]*)(\d{1,9})$/.exec(number);
        if (parts) raiseCounter(meta, `last${parts[1]}`, Number(parts[2]));
    }
};
