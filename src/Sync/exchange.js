import { settleAccepted } from "../Database/sync/verdicts.js";
import { heardVersion } from "./channel.js";
import { dropUnseen, sayHello } from "./hello.js";
import { pull } from "./pull.js";
import { handIn, push, pushBulky } from "./push.js";
import { reconcile } from "./reconcile.js";

const hasAll = meta => Math.min(meta.position.rows, meta.position.documents) === heardVersion(meta);

const settle = ({ books, time }) =>
    books.change(async change => {
        const { meta } = change;
        change.quiet = !(await settleAccepted(change, meta.position.documents));
        await time.save(change);
        meta.isRefilling = false;
    });

/** Returns whether there is more to do. */
const round = async (channel, followUps) => {
    const { books } = channel;
    if (!channel.isGreeted) await sayHello(channel);
    channel.isGreeted = true;
    await dropUnseen(channel);
    await reconcile(channel);
    if (books.meta.isRemoved) {
        await handIn(channel);
        return false;
    }
    const { sent, accepted, waiting } = await push(channel);
    // What an item waited for may have been later in the same queue.
    if (accepted > 0 && waiting > 0) return true;
    // A push's reply can show that there is nothing to pull.
    if (!(sent > 0 && hasAll(books.meta) && books.meta.historyReady)) await pull(channel);
    const { pending } = books.counts;
    await settle(channel);
    if ((await pushBulky(channel)) || !hasAll(books.meta)) return true;
    for (const work of followUps) await work();
    return books.counts.pending > pending;
};

/** A hello follows these at once. The server has news, or has only closed an idle connection. */
const WORTH_A_HELLO = ["staleCursor", "notAMember", "offline"];

/** One whole sync: see docs/sync.md. After any failure the next starts with a hello. */
export const exchange = async (channel, followUps) => {
    if (channel.books.meta.isHandedIn) return;
    await dropUnseen(channel);
    for (let isDue = true; isDue;) {
        const wasGreeted = channel.isGreeted;
        isDue = await round(channel, followUps).catch(error => {
            channel.isGreeted = false;
            if (wasGreeted && WORTH_A_HELLO.includes(error.code)) return true;
            throw error;
        });
    }
};
