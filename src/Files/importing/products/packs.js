import { ONE, scale } from "../../../Rules/arithmetic.js";

// A quantity has three decimals, so a kilo already sells by the gram.
const MEASURE = /^(kgs?|kilo(gram(me)?)?s?|l|ltrs?|lit(re|er)s?|tons?|tonnes?)$/i;

/**
 * Makes a pack of a second unit, of which `count` (in thousandths) make one of the row's own. Stock is
 * kept in the smaller unit, so if that is the second, the row's prices and quantities are converted.
 */
export const withSecondUnit = ({ product, stock }, name, count) => {
    const { unit = "Pack", price, prices, cost, reorderLevel, packs = [] } = product;
    if (!name || !(count > 0) || count === ONE || (count === ONE * ONE && MEASURE.test(unit))) {
        return { product, stock };
    }
    const forSecond = amount => amount && scale(amount, ONE, count);
    const inSecond = qty => qty && scale(qty, count, ONE);
    const secondPrices =
        prices &&
        Object.fromEntries(Object.entries(prices).map(([id, one]) => [id, forSecond(one)]));
    if (count < ONE) {
        // 0.083 stands for a twelfth.
        const whole = Math.round(ONE / count) * ONE;
        const size = scale(ONE, ONE, whole) === count ? whole : forSecond(ONE);
        const pack = { name, size, price: price && scale(price, size, ONE) };
        return { product: { ...product, packs: [...packs, pack] }, stock };
    }
    return {
        product: {
            ...product,
            unit: name,
            price: forSecond(price),
            prices: secondPrices,
            cost: forSecond(cost),
            reorderLevel: inSecond(reorderLevel),
            packs: [...packs, { name: unit, size: count, price, prices }],
        },
        stock: stock.map(line => ({ ...line, qty: inSecond(line.qty) })),
    };
};
