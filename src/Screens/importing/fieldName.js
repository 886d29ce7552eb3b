import i18next from "../../Config/i18n";

/** A detail's name on its form, unless only a file's columns have that detail. */
export const fieldName = (kind, field) =>
    i18next.t([
        `${kind === "product" ? "products" : "contacts"}:fields.${field}`,
        `importing:fields.${field}`,
    ]);
