import { readSecret, writeSecret } from "../Device/keystore";
import { hashWith } from "../Rules/counter/pins";
import { newId } from "../Rules/ids";

// Anyone can start a server and register any address there. So a shop on this device follows its user to
// another server on the password that they last used here. Only a few digits of its hash are kept:
// enough to turn a guess away, and too few to work the password out from.

const DIGITS = 8;

const secretOf = proof => `password.${proof}`;

const checkOf = (salt, password) =>
    hashWith(salt, password.normalize("NFKC")).slice(0, salt.length + 1 + DIGITS);

export const keepPassword = async (user, password) => {
    if (user.proof) await writeSecret(secretOf(user.proof), checkOf(newId(), password));
};

/** A shop that is on its way to a new server takes the password of either account. */
const checksOf = async ({ proof, heir }) => {
    const kept = await Promise.all(
        [proof, heir].filter(Boolean).map(one => readSecret(secretOf(one))),
    );
    return kept.filter(Boolean);
};

export const hasLastPassword = async file => (await checksOf(file)).length > 0;

export const isLastPassword = async (file, password) =>
    (await checksOf(file)).some(kept => checkOf(kept.split(":")[0], password) === kept);
