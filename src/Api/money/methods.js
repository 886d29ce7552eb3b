import { newId } from "../../Rules/ids.js";
import { METHODS } from "../../Rules/money/methods.js";
import { changeBusiness, optionEdit, namingEdit } from "../business/namedOptions.js";

/** Names a new payment method or, given `id`, renames one. */
export const nameMethod = (shop, method) =>
    changeBusiness(shop, ({ methods }) => ({
        methods: namingEdit(methods, method, {
            // Every sale by this method carries its id, so the id is short.
            freshId: `m_${newId().slice(-8)}`,
            taken: "methodTaken",
            reserved: [...METHODS, "credit"],
        }),
    }));

/** Offers a method or stops offering it. Its records and its balance stay. */
export const offerMethod = (shop, id, isOffered) =>
    changeBusiness(shop, ({ methods, hiddenMethods = [] }) => {
        if (!METHODS.includes(id))
            return {
                methods: optionEdit(methods, id, { archived: !isOffered }),
            };
        const others = hiddenMethods.filter(other => other !== id);
        return { hiddenMethods: isOffered ? others : [...others, id] };
    });
