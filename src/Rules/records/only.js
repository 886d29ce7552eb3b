/**
 * A copy with nothing but the listed fields. An item of `fields` is a name, or `{ name: fields }`
 * for a field that holds an object or a list of them.
 */
export const only = (value, fields) => {
    if (Array.isArray(value)) return value.map(item => only(item, fields));
    const copy = {};
    for (const name in value) {
        const inner = fields.find(field => typeof field === "object" && Object.hasOwn(field, name));
        if (inner) copy[name] = value[name] && only(value[name], inner[name]);
        else if (fields.includes(name)) copy[name] = value[name];
    }
    return copy;
};
