import { requeue } from "../Database/outbox.js";
import { grantedTo, narrowDocuments, narrowRows } from "../Database/sync/narrowing.js";
import { versionOf } from "../Protocol/cursor.js";
import { PROTOCOL } from "../Protocol/version.js";
import { insist } from "../Rules/Refusal.js";
import { heardVersion, noteMark } from "./channel.js";
import { longChange, STEP } from "./longChange.js";

/** Whatever came after `agreed` may be gone from the server. Nothing here is dropped: see reconcile.js. */
const doubtSince = async ({ tx, meta }, { agreed, member }) => {
    const { rows = 0, documents = 0 } = meta.position ?? {};
    meta.position = { rows: Math.min(rows, agreed), documents: Math.min(documents, agreed) };
    meta.marks = meta.marks.filter(mark => versionOf(mark) <= agreed);
    meta.givingBack = member.role === "owner" ? { step: 0, after: 0 } : null;
    meta.workedAt = meta.member.locationIds;
    Object.assign(meta, { hasDoubts: true, isRefilling: true, hasChangedAccess: true });
    await tx.run("UPDATE outbox SET version = NULL, isSame = 0 WHERE version > ?", [agreed]);
    await tx.run("UPDATE photos SET unsent = 1 WHERE version >= ? AND (owner IS NOT NULL OR ?)", [
        agreed,
        Number(member.role === "owner"),
    ]);
};

const seesLess = (member, before) =>
    member.role !== "owner" &&
    ((member.role !== before.role && member.role !== "manager") ||
        before.locationIds.some(id => !member.locationIds.includes(id)));

/** Everything is pulled again and replaces its copy in place, so the till keeps what it sells from. */
const changeAccess = async (change, before) => {
    const { tx, meta } = change;
    Object.assign(meta, { isRefilling: true, hasChangedAccess: true });
    await tx.run("UPDATE outbox SET isSame = 0 WHERE state = 'accepted'");
    await requeue(change, "state = 'refused' AND lastError ->> 'status' = 403");
    if (!seesLess(grantedTo(meta.member), before)) return;
    await narrowRows(change);
    meta.narrowBelow = Number.MAX_SAFE_INTEGER;
};

/**
 * Someone who was moved after a backup has no location once it is restored, since grants are not
 * repeated. Their till goes on selling where it was, and the server holds that for the owner.
 */
const placed = (member, workedAt) =>
    workedAt && member.role !== "owner" && member.locationIds.length === 0
        ? { ...member, locationIds: workedAt, isUnplaced: true }
        : member;

/** Learns the server's protocol, the member's access, and whether the server has gone back in time. */
export const sayHello = async channel => {
    const { books, time } = channel;
    const data = { marks: books.meta.marks ?? [], wantsPrefix: !books.meta.prefix };
    const reply = await channel.ask({ method: "post", url: "/sync/hello", data });
    insist(
        reply.protocol === PROTOCOL,
        reply.protocol > PROTOCOL ? "appOutdated" : "serverOutdated",
    );
    channel.skip = [];
    await books.change(async change => {
        const { meta } = change;
        const { member: before, scope } = meta;
        change.quiet = scope === reply.scope;
        meta.marks ??= [];
        if (reply.prefix) meta.prefix = reply.prefix;
        if (reply.agreed < heardVersion(meta)) await doubtSince(change, reply);
        noteMark(meta, reply.mark);
        await time.save(change);
        meta.member = placed(reply.member, meta.workedAt);
        if (scope !== reply.scope) {
            Object.assign(meta, { scope: reply.scope, position: { rows: 0, documents: 0 } });
            if (before) await changeAccess(change, before);
        }
        if (reply.isRemoved && !meta.isRemoved) {
            meta.isRemoved = true;
            await requeue(change, "state = 'refused'");
        }
    });
};

/** Finishes dropping what the member may no longer see. */
export const dropUnseen = async channel => {
    while (channel.books.meta.narrowBelow) {
        await longChange(channel, change => narrowDocuments(change, STEP));
    }
};
