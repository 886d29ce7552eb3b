import { constants, gunzip } from "node:zlib";
import { parse } from "../../src/Rules/fields.js";
import { Refusal } from "../../src/Rules/Refusal.js";

export const BODY_BYTES = 8 * 1024 * 1024;
/** For routes that anyone may call, and the others that take only a form. */
export const SMALL_BODY_BYTES = 16 * 1024;
export const MAX_NESTING = 32;

const [QUOTE, BACKSLASH, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
    Buffer.from('"\\[]{}');

/** Looked at before parsing, so that no later step can run out of stack or memory on it. */
const nestsTooDeep = bytes => {
    let depth = 0;
    let inText = false;
    for (let index = 0; index < bytes.length; index++) {
        const byte = bytes[index];
        if (inText) {
            if (byte === BACKSLASH) index++;
            else if (byte === QUOTE) inText = false;
        } else if (byte === QUOTE) inText = true;
        else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) depth--;
        else if ((byte === OPEN_ARRAY || byte === OPEN_OBJECT) && ++depth > MAX_NESTING)
            return true;
    }
    return false;
};

/** A compressed body may inflate to its route's limit, and no further. */
const inflate = ({ headers, routeOptions }, bytes, done) => {
    if (headers["content-encoding"] !== "gzip") return done(null, bytes);
    // Each chunk is a trip to another thread and back, so a backlog takes large ones.
    const maxOutputLength = routeOptions.bodyLimit;
    const chunkSize = Math.min(maxOutputLength, constants.Z_DEFAULT_CHUNK + 4 * bytes.length);
    gunzip(bytes, { chunkSize, maxOutputLength }, (error, inflated) => {
        const isTooLarge = error?.code === "ERR_BUFFER_TOO_LARGE";
        done(error && new Refusal(isTooLarge ? "requestTooLarge" : "malformedRequest"), inflated);
    });
};

/** Bodies are JSON, gzipped JSON or empty, and a route's `schema` holds valibot schemas. */
export const addBodyRules = app => {
    const parseJson = app.getDefaultJsonParser("remove", "remove");
    const asBytes = { parseAs: "buffer" };

    app.removeAllContentTypeParsers();
    app.addContentTypeParser("application/json", asBytes, (request, sent, done) =>
        inflate(request, sent, (error, bytes) => {
            if (error) done(error);
            else if (bytes.length === 0) done(null, {});
            else if (nestsTooDeep(bytes)) done(new Refusal("malformedRequest"));
            else parseJson(request, bytes.toString("utf8"), done);
        }),
    );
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
