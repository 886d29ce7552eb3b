import { METHODS } from "../Rules/fields";
import i18next from "./i18n";

// Options for Chips, a ChoiceField or a SelectField.

export const namedOptions = records => records.map(({ id, name }) => ({ value: id, label: name }));

export const methodOptions = () =>
    METHODS.map(value => ({ value, label: i18next.t(`methods.${value}`) }));
