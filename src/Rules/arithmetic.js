export const ONE = 1000;
export const HUNDRED_PERCENT = 100 * ONE;

const divideRounded = (dividend, divisor) => {
    const size = ((dividend < 0n ? -dividend : dividend) * 2n + divisor) / (divisor * 2n);
    return Number(dividend < 0n ? -size : size);
};

/** round(a × b ÷ divisor), half away from zero, exactly. The divisor is positive. */
export const scale = (a, b, divisor) => {
    const product = a * b;
    if (!Number.isSafeInteger(product)) {
        return divideRounded(BigInt(a) * BigInt(b), BigInt(divisor));
    }
    const rest = product % divisor;
    return (product - rest) / divisor + (Math.abs(rest) * 2 >= divisor ? Math.sign(rest) : 0);
};

/** What a quantity in thousandths comes to at a price for one. */
export const amountOf = (qty, unitPrice) => scale(qty, unitPrice, ONE);

export const sum = (items, valueOf = item => item) =>
    items.reduce((total, item) => total + valueOf(item), 0);

/** The opposite amount, without ever producing -0. */
export const minus = value => 0 - value;
