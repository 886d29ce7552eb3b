// The limit is on the area, so that a long, narrow receipt can still be read.
export const MOST_PIXELS = 1024 * 768;

export const LONGEST_SIDE = 4096;

export const JPEG_QUALITY_PERCENT = 75;

/** The size at which a picture is stored: the same shape, and never enlarged. */
export const photoSize = ({ width, height }) => {
    const scale = Math.min(
        1,
        Math.sqrt(MOST_PIXELS / (width * height)),
        LONGEST_SIDE / Math.max(width, height),
    );
    const scaled = side => Math.max(1, Math.round(side * scale));
    return { width: scaled(width), height: scaled(height) };
};
