import { messages, statuses } from "../Messages/index.js";

/** A rule said no and nothing was changed. `code` names a text in src/Messages. */
export class Refusal extends Error {
    constructor(code, params = {}, field = null) {
        super((messages[code] ?? code).replace(/{{(\w+)}}/g, (_, name) => params[name] ?? ""));
        this.name = "Refusal";
        this.code = code;
        this.params = params;
        this.field = field;
        this.status = statuses[code] ?? 422;
    }

    toJSON() {
        const { code, message, params, field, status } = this;
        return { code, message, params, field, status };
    }

    /** Rebuilds a refusal that came over the network, keeping the server's own words. */
    static from({ code, message, params, field, status }) {
        const refusal = new Refusal(code, params, field);
        return Object.assign(refusal, message && { message }, status && { status });
    }
}

export const insist = (condition, code, params, field) => {
    if (!condition) throw new Refusal(code, params, field);
};
