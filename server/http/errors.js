import { Refusal } from "../../src/Rules/Refusal.js";
import { isStorageFault } from "../storage/faults.js";

const CODE_OF_STATUS = { 404: "noSuchRoute", 413: "requestTooLarge", 415: "notJson" };

export const describeRefusal = ({ code, message, params, field }) => ({
    code,
    message,
    params,
    field,
});

export const answerError = (error, request, reply) => {
    // A route may already have chosen another type, such as a ZIP download.
    const send = (refusal, status = refusal.status) =>
        reply
            .code(status)
            .removeHeader("content-disposition")
            .type("application/json")
            .send(describeRefusal(refusal));

    if (error instanceof Refusal) return send(error);

    const { statusCode } = error;
    if (statusCode >= 400 && statusCode < 500) {
        return send(new Refusal(CODE_OF_STATUS[statusCode] ?? "malformedRequest"), statusCode);
    }

    request.log.error({ err: error }, "request failed");
    if (!isStorageFault(error)) return send(new Refusal("serverFault"), 500);
    reply.header("retry-after", 5);
    return send(new Refusal("serverBusy"));
};
