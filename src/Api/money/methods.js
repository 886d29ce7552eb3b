import * as v from "valibot";
import { newId } from "../../Rules/ids.js";
import { METHODS } from "../../Rules/money/methods.js";
import * as f from "../../Rules/fields.js";
import { insist } from "../../Rules/Refusal.js";
import { fold } from "../../Rules/search.js";
import { saveRow } from "../saving.js";

const NAME = v.object({ name: f.requiredText(40) });

// The list is read inside the transaction, so that two quick changes both hold.
const changeBusiness = (shop, fieldsOf) =>
    saveRow(shop, "saveBusiness", { id: shop.businessId }, (_, business) => ({
        fields: fieldsOf(business),
    }));

const changed = (methods, id, fields) =>
    methods.map(method => (method.id === id ? { ...method, ...fields } : method));

/** Names a new payment method or, given `id`, renames one. An archived one's name brings it back. */
export const nameMethod = (shop, { id, ...typed }) =>
    changeBusiness(shop, ({ methods = [] }) => {
        const { name } = f.parse(NAME, typed);
        const twin = methods.find(other => other.id !== id && fold(other.name) === fold(name));
        if (twin?.archived && !id)
            return { methods: changed(methods, twin.id, { name, archived: undefined }) };
        insist(!twin && ![...METHODS, "credit"].includes(fold(name)), "methodTaken", {}, "name");
        if (id) return { methods: changed(methods, id, { name }) };
        // Every sale by this method carries its id, so the id is short.
        return { methods: [...methods, { id: `m_${newId().slice(-8)}`, name }] };
    });

/** Offers a method or stops offering it. Its records and its balance stay. */
export const offerMethod = (shop, id, isOffered) =>
    changeBusiness(shop, ({ methods = [], hiddenMethods = [] }) => {
        if (!METHODS.includes(id))
            return { methods: changed(methods, id, { archived: isOffered ? undefined : true }) };
        const others = hiddenMethods.filter(other => other !== id);
        return { hiddenMethods: isOffered ? others : [...others, id] };
    });
