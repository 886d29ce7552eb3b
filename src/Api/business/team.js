import { allRows, findRow } from "../../Database/rows.js";
import { ROLES } from "../../Rules/business/roles.js";

// The team and the plan are decided by the server, so changing them needs a connection.

const askServer = async (shop, method, url, data) => {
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

export const getMember = (shop, id) => findRow(shop.db, "member", id);

/** Members and open invites, by role. */
export const listMembers = async shop =>
    (await allRows(shop.db, "member"))
        .filter(member => member.status !== "removed")
        .sort(
            (a, b) =>
                ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.email.localeCompare(b.email),
        );
