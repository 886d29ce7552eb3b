import { createHash } from "node:crypto";

/** Choices that come out the same on every run. */
export const seededChance = seed => {
    let draws = 0;
    const next = () =>
        createHash("sha256").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
    const between = (low, high) => low + Math.floor(next() * (high - low + 1));
    return {
        between,
        oneIn: times => next() * times < 1,
        pick: items => items[between(0, items.length - 1)],
    };
};
