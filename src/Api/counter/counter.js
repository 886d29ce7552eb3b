import { can } from "../../Rules/business/roles.js";
import { hashPin, isRightPin, MOST_WRONG_TRIES, waitAfterMs } from "../../Rules/counter/pins.js";
import { findRow } from "../../Database/rows.js";
import { insist, Refusal } from "../../Rules/Refusal.js";

const KEY = "counter";
const MEMBER = "member";
const WITH_MEMBER = { handedOver: false, staffId: null, hasPin: false, wrongTries: {} };

/** Gives a closed shop back to its member and forgets their PIN. Only a fresh sign-in may do this. */
export const releaseCounter = storage => storage.removeItem(KEY);

const waitRefusal = ms =>
    ms > 60_000
        ? new Refusal("pinWaitMinutes", { minutes: Math.ceil(ms / 60_000) }, "pin")
        : new Refusal("pinWaitSeconds", { seconds: Math.max(2, Math.ceil(ms / 1000)) }, "pin");

/**
 * Who is at the counter: the member, one of the staff, or nobody while it is locked. That is kept
 * outside the database, so that a file which is lost or replaced gives nobody the member's rights.
 * The member's PIN is for this device alone, and its hash stays inside the encrypted file.
 */
export const openCounter = async ({ books, storage, clock }) => {
    let state = JSON.parse(await storage.getItem(KEY)) ?? WITH_MEMBER;
    let lent;

    const store = next => storage.setItem(KEY, JSON.stringify(next));

    // It takes its turn among the actions, so that each keeps the maker who started it.
    const update = async changes => {
        await store({ ...state, ...changes });
        await books.change(() => (state = { ...state, ...changes }));
    };

    const setTries = (who, tries) => {
        state = { ...state, wrongTries: { ...state.wrongTries, [who]: tries } };
        return store(state);
    };

    const checkPin = async (who, pin, hashed) => {
        // A new PIN has a new salt, and starts with no wrong tries.
        const [salt] = hashed.split(":");
        const last = state.wrongTries[who];
        const { count, at } = last?.salt === salt ? last : { count: 0, at: 0 };
        insist(who !== MEMBER || count < MOST_WRONG_TRIES, "pinBlocked", {}, "pin");
        const leftMs = waitAfterMs(count) - Math.abs(clock() - at);
        if (leftMs > 0) throw waitRefusal(leftMs);
        if (isRightPin(pin, hashed)) return count > 0 && setTries(who, undefined);
        await setTries(who, { salt, count: count + 1, at: clock() });
        const waitMs = waitAfterMs(count + 1);
        throw waitMs > 0 ? waitRefusal(waitMs) : new Refusal("wrongPin", {}, "pin");
    };

    const checkMemberPin = pin => {
        insist(counter.hasPin, "pinBlocked", {}, "pin");
        return checkPin(MEMBER, pin, books.meta.memberPin);
    };

    const counter = {
        /** The member's rights are put away, whether or not one of the staff has come. */
        get isHandedOver() {
            return state.handedOver;
        },
        /** Someone whom the owner removes leaves the counter as soon as the device hears of it. */
        get isLocked() {
            const { handedOver, staffId } = state;
            if (!handedOver) return false;
            return !staffId || books.people.some(({ id, gone }) => gone && id === staffId);
        },
        get hasPin() {
            return state.hasPin && Boolean(books.meta.memberPin);
        },

        member() {
            const { member = null } = books.meta;
            if (!member || !state.handedOver) return member;
            const staffId = counter.isLocked ? null : state.staffId;
            return { ...member, handedOver: true, staffId, lent };
        },

        async setPin(pin) {
            insist(!state.handedOver, "forbidden");
            const hashed = hashPin(pin);
            await books.change(({ meta }) => (meta.memberPin = hashed));
            await update({ hasPin: true });
        },

        async lock() {
            insist(state.handedOver || counter.hasPin, "pinNeeded");
            await update({ handedOver: true, staffId: null });
        },

        /** Puts one of the staff at the counter or, with no `staffId`, the member. */
        async unlock({ staffId, pin }) {
            if (!staffId) {
                await checkMemberPin(pin);
                return update({ handedOver: false, staffId: null });
            }
            insist(state.handedOver, "pinNeeded");
            const staff = await findRow(books.db, "staff", staffId);
            insist(staff && !staff.archived, "notFound");
            await checkPin(staffId, pin, staff.pin);
            return update({ staffId });
        },

        /** Whether the member's PIN could give one of the staff this permission. */
        canApprove: permission =>
            Boolean(state.staffId) && can(books.meta.member, permission, books.business),

        /** Checks the member's PIN, and resolves to a function that runs one action with `permission`. */
        async approve(permission, pin) {
            insist(counter.canApprove(permission), "forbidden");
            await checkMemberPin(pin);
            let isSpent = false;
            return async action => {
                insist(!isSpent, "forbidden");
                [isSpent, lent] = [true, permission];
                try {
                    return await action();
                } finally {
                    lent = undefined;
                    // Screens that were drawn meanwhile must lose the permission too.
                    await books.change(() => {});
                }
            };
        },
    };
    return counter;
};
