import { randomBytes } from "node:crypto";

export const hashOfToken = (vault, token) => vault.accountKeys.hash(`link ${token}`);

/**
 * A secret link of the given kind. Only `tokenHash` is stored. The token rides in the fragment,
 * which browsers never send, so it stays out of every proxy's log.
 */
export const newLink = (app, kind) => {
    const token = randomBytes(32).toString("base64url");
    const link = `${app.publicUrl()}/link/${kind}#${token}`;
    return { token, link, tokenHash: hashOfToken(app.vault, token) };
};
