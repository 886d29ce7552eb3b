// A database's error may quote the values that it choked on, and so may a parser's. The log gets
// the kind of error and where it arose, and never its message.
const describeError = error => ({
    type: error.name,
    code: error.code,
    stack: String(error.stack)
        .replace(error.message, "")
        .split("\n")
        .filter(line => /^\s+at /.test(line))
        .join("\n"),
});

/** Pino options that keep addresses, URLs, headers and bodies out of the log. */
export const loggerOptions = options =>
    options && {
        ...(options === true ? {} : options),
        base: { pid: process.pid },
        serializers: {
            err: describeError,
            req: request => ({ method: request.method }),
            res: reply => ({ status: reply.statusCode }),
        },
    };

/** One line a request: its route's pattern, never its URL. Successes show at the debug level. */
export const addRequestLog = app =>
    app.addHook("onResponse", async (request, reply) => {
        const status = reply.statusCode;
        const { method, routeOptions, member } = request;
        const ms = Math.round(reply.elapsedTime);
        const line = { method, route: routeOptions.url, status, ms, business: member?.businessId };
        request.log[status < 400 ? "debug" : "info"](line, "request");
    });
