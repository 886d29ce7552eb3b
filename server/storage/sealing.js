import {
    createCipheriv,
    createDecipheriv,
    createHmac,
    createSecretKey,
    hkdfSync,
    randomFillSync,
} from "node:crypto";

export const CIPHER = "aes-256-gcm";
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

// Random bytes are fetched in bulk, because a push seals thousands of records.
const nonces = Buffer.alloc(NONCE_BYTES * 1024);
let nonceOffset = nonces.length;

const nextNonce = () => {
    if (nonceOffset === nonces.length) {
        randomFillSync(nonces);
        nonceOffset = 0;
    }
    nonceOffset += NONCE_BYTES;
    return nonces.subarray(nonceOffset - NONCE_BYTES, nonceOffset);
};

/** The master key is never used itself: each purpose gets a key of its own. */
export const deriveKey = (masterKey, purpose) =>
    Buffer.from(hkdfSync("sha256", masterKey, "shop-pos", purpose, 32));

/** Names a master key without revealing it, so that a wrong one is told from damaged data. */
export const fingerprintOf = masterKey => deriveKey(masterKey, "fingerprint").toString("hex");

export const sealWith = (sealKey, textOrBytes) => {
    const nonce = nextNonce();
    const cipher = createCipheriv(CIPHER, sealKey, nonce);
    const body = cipher.update(textOrBytes, "utf8");
    cipher.final();
    return Buffer.concat([nonce, body, cipher.getAuthTag()]);
};

/** Sealing and keyed hashing for one scope: a business, or the accounts. */
export const createKeys = (masterKey, scope) => {
    const sealKey = createSecretKey(deriveKey(masterKey, `seal ${scope}`));
    const hashKey = createSecretKey(deriveKey(masterKey, `hash ${scope}`));

    const unsealBytes = sealed => {
        const nonce = sealed.subarray(0, NONCE_BYTES);
        const decipher = createDecipheriv(CIPHER, sealKey, nonce, { authTagLength: TAG_BYTES });
        decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
        const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
        decipher.final();
        return bytes;
    };

    return {
        sealKey,
        seal: textOrBytes => sealWith(sealKey, textOrBytes),
        unsealBytes,
        unseal: sealed => unsealBytes(sealed).toString("utf8"),
        hash: text => createHmac("sha256", hashKey).update(text).digest("hex").slice(0, 32),
    };
};
