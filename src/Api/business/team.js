import { allRows, findRow } from "../../Database/rows.js";
import { INVITE_LIFETIME_MS } from "../../Protocol/signIn.js";
import { ROLES } from "../../Rules/business/roles.js";
import { need } from "../act.js";

// The team and the plan are decided by the server, so changing them needs a connection.

const askServer = async (shop, method, url, data) => {
    // The server judges the member's role, and cannot tell that staff have the phone.
    need(shop, "useSettings");
    const reply = await shop.request({ method, url, data });
    await shop.sync.run();
    return reply;
};

/** The locations that are being given out may not have left this device yet. */
const grantAccess = async (shop, ...request) => {
    if (shop.sync.status.pending > 0) await shop.sync.run();
    return askServer(shop, ...request);
};

/** Returns `{ id, token, link, mailed }`. Inviting an address again replaces its link. */
export const inviteMember = (shop, invite) => grantAccess(shop, "post", "/invites", invite);

export const changeMember = (shop, { id, ...access }) =>
    grantAccess(shop, "patch", `/members/${id}`, access);

/** Also withdraws an invite. */
export const removeMember = (shop, id) => askServer(shop, "delete", `/members/${id}`);

export const setPlan = (shop, plan) => askServer(shop, "post", "/plan", { plan });

const withExpiry = (shop, member) => {
    const { status, createdAt, expiresAt = createdAt + INVITE_LIFETIME_MS } = member;
    return { ...member, expired: status === "invited" && expiresAt <= shop.now() };
};

export const getMember = async (shop, id) => {
    need(shop, "useSettings");
    const member = await findRow(shop.db, "member", id);
    return member && withExpiry(shop, member);
};

/** Members and invites, by role. An invite may be `expired`. */
export const listMembers = async shop => {
    need(shop, "useSettings");
    return (await allRows(shop.db, "member"))
        .filter(member => member.status !== "removed")
        .map(member => withExpiry(shop, member))
        .sort(
            (a, b) =>
                ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.email.localeCompare(b.email),
        );
};
