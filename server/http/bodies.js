import { promisify } from "node:util";
import { gunzipSync } from "node:zlib";
import { parse } from "../../src/Rules/fields.js";
import { insist, Refusal } from "../../src/Rules/Refusal.js";

export const BODY_BYTES = 8 * 1024 * 1024;
/** For routes that anyone may call, and the others that take only a form. */
export const SMALL_BODY_BYTES = 16 * 1024;
export const MAX_NESTING = 32;

const [QUOTE, BACKSLASH, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
    Buffer.from('"\\[]{}');

/** Looked at before parsing, so that no later step can run out of stack or memory on it. */
const nestsTooDeep = bytes => {
    let depth = 0;
    const { length } = bytes;
    for (let index = 0; index < length; index++) {
        const byte = bytes[index];
        if (byte === QUOTE) {
            while (++index < length && bytes[index] !== QUOTE)
                if (bytes[index] === BACKSLASH) index++;
        } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) depth--;
        else if ((byte === OPEN_ARRAY || byte === OPEN_OBJECT) && ++depth > MAX_NESTING)
            return true;
    }
    return false;
};

/** A compressed body may inflate to its route's limit, and no further. That takes less time than parsing it. */
const inflated = ({ headers, routeOptions }, bytes) => {
    if (headers["content-encoding"] !== "gzip") return bytes;
    try {
        return gunzipSync(bytes, { maxOutputLength: routeOptions.bodyLimit });
    } catch (error) {
        const isTooLarge = error.code === "ERR_BUFFER_TOO_LARGE";
        throw new Refusal(isTooLarge ? "requestTooLarge" : "malformedRequest");
    }
};

/** Bodies are JSON, gzipped JSON or empty, and a route's `schema` holds valibot schemas. */
export const addBodyRules = app => {
    const parseJson = promisify(app.getDefaultJsonParser("remove", "remove"));
    const asBytes = { parseAs: "buffer" };

    app.removeAllContentTypeParsers();
    app.addContentTypeParser("application/json", asBytes, async (request, sent) => {
        const bytes = inflated(request, sent);
        if (bytes.length === 0) return {};
        insist(!nestsTooDeep(bytes), "malformedRequest");
        return parseJson(request, bytes.toString("utf8"));
    });
    app.addContentTypeParser("*", asBytes, (_request, bytes, done) => {
        done(bytes.length === 0 ? null : new Refusal("notJson"), {});
    });

    app.setValidatorCompiler(({ schema }) => input => {
        try {
            return { value: parse(schema, input ?? {}) };
        } catch (error) {
            return { error };
        }
    });
};
