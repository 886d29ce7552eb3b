import { offeredMethods } from "../Rules/money/methods.js";
import i18next from "./i18n.js";

// Options for Chips, a ChoiceField or a SelectField.

export const namedOptions = records => records.map(({ id, name }) => ({ value: id, label: name }));

export const methodName = (business, id) =>
    business.methods?.find(method => method.id === id)?.name ??
    i18next.t([`methods.${id}`, "methods.transfer"]);

export const methodOptions = business =>
    offeredMethods(business).map(value => ({ value, label: methodName(business, value) }));
