// Signing in, and the businesses of an account. All of it needs a connection.

const post = (client, url, data) => client.request({ method: "post", url, data });

const startSession = async (client, url, data) => {
    // Someone who proves the address that they are signed in with keeps their password and devices.
    const config = { method: "post", url, data, headers: await client.headers() };
    const { accessToken, refreshToken, user, passwordDropped } = await client.send(config);
    await client.tokens.write({ userId: user.id, accessToken, refreshToken });
    return { ...user, passwordDropped };
};

export const register = (client, credentials) =>
    startSession(client, "/auth/register", credentials);

export const signIn = (client, credentials) => startSession(client, "/auth/login", credentials);

export const requestMagicLink = (client, email) =>
    client.send({ method: "post", url: "/auth/magic-link", data: { email } });

export const verifyMagicLink = (client, token) =>
    startSession(client, "/auth/magic-link/verify", { token });

/** Works offline too: the tokens are forgotten here, and expire on the server by themselves. */
export const signOut = async client => {
    const held = await client.tokens.read();
    await client.tokens.write(null);
    if (!held) return;
    const data = { refreshToken: held.refreshToken };
    await client.send({ method: "post", url: "/auth/logout", data, timeout: 5000 }).catch(() => {});
};

export const changePassword = (client, passwords) => post(client, "/auth/password", passwords);

export const loadAccount = client => client.request({ url: "/me" });

export const createBusiness = async (client, details) =>
    (await post(client, "/businesses", details)).id;

export const acceptInvite = async (client, invite) =>
    (await post(client, "/invites/accept", invite)).businessId;

export const describeInvite = (client, token) =>
    client.send({ method: "post", url: "/invites/describe", data: { token } });

export const checkServer = client => client.send({ url: "/health" });
