import { levelsAt } from "../../Database/stock/levels.js";
import { listDrafts, removeDraft, writeDraft } from "../drafts.js";
import { submitCount } from "./stock.js";

// Each figure is a draft of its own, so typing one takes as long in a count of any size.

const prefixOf = locationId => `count/${locationId}/`;

/** The unfinished count at a location: each figure by its product's id. */
export const readCount = async (shop, locationId) =>
    Object.fromEntries(
        (await listDrafts(shop, prefixOf(locationId))).map(figure => [figure.productId, figure]),
    );

/** Keeps `{ productId, text, at, ... }`. A blank is not zero: it leaves the product uncounted. */
export const keepFigure = (shop, locationId, figure) => {
    const name = prefixOf(locationId) + figure.productId;
    return figure.text.trim() ? writeDraft(shop, name, figure) : removeDraft(shop, name);
};

export const discardCount = (shop, locationId) =>
    shop.db.run("DELETE FROM drafts WHERE instr(name, ?) = 1", [prefixOf(locationId)]);

/** The lines whose figure is not the level at the moment of typing, each with that `expected`. */
export const countDifferences = async (shop, locationId, lines) => {
    const levels = await levelsAt(shop.db, locationId, lines);
    return lines
        .map((line, n) => ({ ...line, expected: levels[n] }))
        .filter(line => line.counted !== line.expected);
};

/** If this is cut short it can be done again: a figure fixes the level at its own moment. */
export const finishCount = async (shop, locationId, lines) => {
    await submitCount(shop, { locationId, lines });
    await discardCount(shop, locationId);
};
