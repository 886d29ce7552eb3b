/** A slow phone reads only a few frames a second, and misses some. */
const AWAY_MS = 1500;

/**
 * A camera reports a code for every frame that shows it. This keeps the codes that have just come
 * into view, so that an item held under the camera counts once.
 */
export const watchSightings = () => {
    const lastSeen = new Map();
    return (codes, now) => {
        const fresh = [...new Set(codes)].filter(
            code => now - (lastSeen.get(code) ?? -Infinity) > AWAY_MS,
        );
        for (const code of codes) lastSeen.set(code, now);
        return fresh;
    };
};
