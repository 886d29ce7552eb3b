import escapeHtml from "escape-html";

class Markup {
    constructor(text) {
        this.text = text;
    }

    toString() {
        return this.text;
    }
}

const written = value => {
    if (value instanceof Markup) return value.text;
    if (Array.isArray(value)) return value.map(written).join("");
    if (value === null || value === undefined || value === false) return "";
    return escapeHtml(value);
};

/** Escapes every value but its own results. Lists are joined; null and false write nothing. */
export const html = (parts, ...values) =>
    new Markup(parts.reduce((text, part, n) => text + written(values[n - 1]) + part));
