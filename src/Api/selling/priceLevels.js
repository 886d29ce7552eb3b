import * as v from "valibot";
import * as f from "../../Rules/fields.js";
import { newId } from "../../Rules/ids.js";
import { insist } from "../../Rules/Refusal.js";
import { fold } from "../../Rules/search.js";
import { saveBusiness } from "../business/business.js";

const typedLevel = v.object({ id: v.optional(f.id), name: f.requiredText(40) });

const putLevel = async (shop, level) => {
    const { priceLevels: all = [] } = shop.business;
    const priceLevels = all.some(({ id }) => id === level.id)
        ? all.map(one => (one.id === level.id ? level : one))
        : [...all, level];
    await saveBusiness(shop, { priceLevels });
    return level;
};

/** Adds a level or, given its `id`, renames it. A removed one's name brings it back with its prices. */
export const savePriceLevel = async (shop, input) => {
    const { id, name } = f.parse(typedLevel, input);
    const twins = (shop.business.priceLevels ?? []).filter(
        one => one.id !== id && fold(one.name) === fold(name),
    );
    insist(
        twins.every(twin => twin.archived),
        "priceLevelTaken",
        { name },
        "name",
    );
    return putLevel(shop, { id: id ?? twins[0]?.id ?? newId(shop.now()), name });
};

/** Its customers buy at ordinary prices from now on. */
export const removePriceLevel = async (shop, id) => {
    const level = shop.business.priceLevels?.find(one => one.id === id);
    insist(level, "notFound");
    return putLevel(shop, { ...level, archived: true });
};
