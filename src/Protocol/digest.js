// Under Jest, looking a global up for each character takes longer than the hashing.
const { imul } = Math;

/**
 * FNV-1a over JSON texts, which may go on from the digest of those `before`. It tells a device whether
 * the server's copies equal its own, and guards no secret.
 */
export const digestOf = (texts, before = 0x811c9dc5) => {
    let hash = before | 0;
    for (const text of texts) {
        for (let n = 0; n < text.length; n++) hash = imul(hash ^ text.charCodeAt(n), 0x1000193);
    }
    return hash >>> 0;
};
