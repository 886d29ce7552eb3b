export const LONGEST_SIDE = 1024;

export const JPEG_QUALITY_PERCENT = 75;

/** The size at which a picture is stored: the same shape, and never enlarged. */
export const photoSize = ({ width, height }) => {
    const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
    const scaled = side => Math.max(1, Math.round(side * scale));
    return { width: scaled(width), height: scaled(height) };
};
