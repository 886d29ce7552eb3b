import { CORNER_STORE, PASSWORD } from "./server.js";

/** The body of a request that must succeed. */
export const succeed = async (server, method, path, options) => {
    const { status, body } = await server.call(method, path, options);
    if (status !== 200)
        throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
};

export const register = (server, email, password = PASSWORD) =>
    succeed(server, "POST", "/auth/register", { body: { email, password } });

export const logIn = (server, email, password = PASSWORD) =>
    server.call("POST", "/auth/login", { body: { email, password } });

export const refresh = (server, { refreshToken }) =>
    server.call("POST", "/auth/refresh", { body: { refreshToken } });

export const signInByLink = async (server, email, as) => {
    await succeed(server, "POST", "/auth/magic-link", { body: { email } });
    return succeed(server, "POST", "/auth/magic-link/verify", {
        body: { token: server.lastToken() },
        as,
    });
};

/** A new owner's session, with `businessId` and `locationIds`. */
export const openBusiness = async (server, email, details) => {
    const as = await register(server, email);
    await succeed(server, "POST", "/businesses", { as, body: { ...CORNER_STORE, ...details } });
    const [{ id, locationIds }] = (await succeed(server, "GET", "/me", { as })).businesses;
    return { ...as, businessId: id, locationIds };
};

export const invite = (server, owner, email, role = "cashier") =>
    succeed(server, "POST", "/invites", {
        as: owner,
        body: { email, role, locationIds: owner.locationIds },
    });

/** A new member's session, with `businessId` and `memberId`. */
export const hire = async (server, owner, email, role) => {
    const { id, token } = await invite(server, owner, email, role);
    const as = await register(server, email);
    await succeed(server, "POST", "/invites/accept", { as, body: { token } });
    return { ...as, businessId: owner.businessId, memberId: id };
};

/** Bytes with a JPEG's first and last markers around `text`, in base64. */
export const jpegOf = text =>
    Buffer.concat([
        Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
        Buffer.from(text),
        Buffer.from([0xff, 0xd9]),
    ]).toString("base64");

export const putPhoto = (server, as, id, text, owner = "product") =>
    server.call("PUT", `/photos/${id}`, { as, body: { data: jpegOf(text), owner } });

/** Matches a refused reply. */
export const refused = (status, code) => ({ status, body: { code, message: expect.any(String) } });

/** A clock that moves only when told to. */
export const manualClock = () => {
    let now = Date.now();
    return Object.assign(() => now, { advance: ms => (now += ms) });
};

/** Gives `keep(promise)`, whose results are closed or removed after each test, newest first. */
export const cleanUpAfterEach = () => {
    const started = [];
    afterEach(async () => {
        for (const thing of started.splice(0).reverse()) await (thing.close ?? thing.remove)();
    });
    return async starting => {
        const thing = await starting;
        started.push(thing);
        return thing;
    };
};
