import { newId } from "../../Rules/ids.js";
import { nameKey } from "../../Rules/search.js";
import { changeBusiness, optionEdit, namingEdit } from "../business/namedOptions.js";

/** Adds a level or, given its `id`, renames it. Resolves to the level. */
export const savePriceLevel = async (shop, level) => {
    const naming = { freshId: newId(shop.now()), taken: "priceLevelTaken" };
    const saved = await changeBusiness(shop, ({ priceLevels }) => ({
        priceLevels: namingEdit(priceLevels, level, naming),
    }));
    return saved.priceLevels.find(({ name }) => nameKey(name) === nameKey(level.name));
};

/** Its customers buy at ordinary prices from now on. Its prices wait for the name to come back. */
export const removePriceLevel = (shop, id) =>
    changeBusiness(shop, ({ priceLevels }) => ({
        priceLevels: optionEdit(priceLevels, id, { archived: true }),
    }));
