import { scale, sum } from "./arithmetic.js";

/**
 * Shares `amount` out by `weights`, so that the shares add up to it exactly: 100 over three equal
 * weights is 33, 34 and 33. If every weight is zero, they count as equal.
 */
export const spread = (amount, weights) => {
    const whole = sum(weights);
    let running = 0;
    let given = 0;
    return weights.map(weight => {
        running += whole ? weight : 1;
        const share = scale(amount, running, whole || weights.length) - given;
        given += share;
        return share;
    });
};
