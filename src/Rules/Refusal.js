import { accountStatuses } from "./accountMessages.js";
import { messages } from "./messages.js";

const STATUS = {
    ...accountStatuses,
    forbidden: 403,
    otherLocation: 403,
    needsPro: 403,
    skuTaken: 409,
    barcodeTaken: 409,
    productLimit: 409,
    locationLimit: 409,
    locationReadOnly: 409,
    saleVoided: 409,
    saleHasReturn: 409,
    deliveryHasReturn: 409,
    billWrittenOff: 409,
    returnTooMuch: 409,
};

/** A rule said no and nothing was changed. `code` names a text in messages.js. */
export class Refusal extends Error {
    constructor(code, params = {}, field = null) {
        super((messages[code] ?? code).replace(/{{(\w+)}}/g, (_, name) => params[name] ?? ""));
        this.name = "Refusal";
        this.code = code;
        this.params = params;
        this.field = field;
        this.status = STATUS[code] ?? 422;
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
