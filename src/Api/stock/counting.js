import { findRows } from "../../Database/rows.js";
import { levelsAt } from "../../Database/stock/levels.js";
import { listDrafts, removeDraft, writeDraft } from "../drafts.js";
import { submitCount } from "./stock.js";

// Each figure is a draft of its own, so typing one takes as long in a count of any size.

const prefixOf = locationId => `count/${locationId}/`;

const productsOf = (shop, lines) =>
    findRows(
        shop.db,
        "product",
        lines.map(line => line.productId),
    );

/** The unfinished count at a location: each figure by its product's id, if that still keeps stock. */
export const readCount = async (shop, locationId) => {
    const figures = await listDrafts(shop, prefixOf(locationId));
    const products = await productsOf(shop, figures);
    const usable = figures.filter(figure => products.get(figure.productId)?.tracksStock);
    return Object.fromEntries(usable.map(figure => [figure.productId, figure]));
};

/** A blank is not zero: it leaves the product uncounted. */
export const isBlank = ({ text, packs = [] }) =>
    ![{ text }, ...packs].some(one => one.text?.trim());

/** Keeps `{ productId, at, expiry, ... }`, with the `text` typed for its unit and for each of its `packs`. */
export const keepFigure = (shop, locationId, figure) => {
    const name = prefixOf(locationId) + figure.productId;
    return isBlank(figure) ? removeDraft(shop, name) : writeDraft(shop, name, figure);
};

export const discardCount = (shop, locationId) =>
    shop.db.run("DELETE FROM drafts WHERE instr(name, ?) = 1", [prefixOf(locationId)]);

/**
 * The lines whose figure is not the level at the moment of typing, each with that `expected`. One that
 * finds stock of a product that tracks expiry `needsDate`, until it has one that has not passed.
 */
export const countDifferences = async (shop, locationId, lines) => {
    const levels = await levelsAt(shop.db, locationId, lines);
    const products = await productsOf(shop, lines);
    const lacksDate = ({ productId, expiry }) =>
        products.get(productId)?.tracksExpiry && !(expiry >= shop.today());
    return lines
        .map((line, n) => {
            const expected = levels[n];
            return { ...line, expected, needsDate: line.counted > expected && lacksDate(line) };
        })
        .filter(line => line.counted !== line.expected);
};

/** If this is cut short it can be done again: a figure fixes the level at its own moment. */
export const finishCount = async (shop, locationId, lines) => {
    await submitCount(shop, { locationId, lines });
    await discardCount(shop, locationId);
};
