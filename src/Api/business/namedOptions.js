import * as v from "valibot";
import { optionName } from "../../Rules/business/business.js";
import * as f from "../../Rules/fields.js";
import { LIMITS } from "../../Rules/limits.js";
import { insist } from "../../Rules/Refusal.js";
import { nameKey } from "../../Rules/search.js";
import { saveRow } from "../saving.js";

// What the business's lists of payment methods and of price levels share.

/** The business is read inside the transaction, so that two quick changes both hold. */
export const changeBusiness = (shop, fieldsOf) =>
    saveRow(shop, "saveBusiness", { id: shop.businessId }, (_, business) => ({
        fields: fieldsOf(business),
    }));

/** The edit of one option. There is none if it would change nothing. */
export const optionEdit = (options = [], id, fields) => {
    const option = options.find(one => one.id === id);
    insist(option, "notFound");
    const isSame = Object.entries(fields).every(
        ([name, value]) => (option[name] ?? false) === value,
    );
    return isSame ? undefined : [{ id, ...fields }];
};

/**
 * The edit that adds a name under `freshId` or, given `id`, renames that option. An archived one's name
 * brings it back. A name that is in use, or `reserved`, is refused with the code `taken`.
 */
export const namingEdit = (options = [], { id, ...typed }, { freshId, taken, reserved = [] }) => {
    const { name } = f.parse(v.object({ name: optionName }), typed);
    const twins = options.filter(one => one.id !== id && nameKey(one.name) === nameKey(name));
    const isFree = twins.every(twin => twin.archived && !id) && !reserved.includes(nameKey(name));
    insist(isFree, taken, { name }, "name");
    if (id) return optionEdit(options, id, { name });
    if (twins.length > 0) return optionEdit(options, twins[0].id, { name, archived: false });
    const limit = LIMITS.namedOptions;
    insist(options.length < limit, "tooMany", { limit }, "name");
    return [{ id: freshId, name }];
};
