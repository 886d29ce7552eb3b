import { fromByteArray } from "base64-js";
import { JPEG_QUALITY_PERCENT, photoSize } from "../photoSize";

/** A nitro-image Image as a downscaled base64 JPEG, made in memory. */
export const encodePhoto = async image => {
    const { width, height } = photoSize(image);
    const scaled = await image.resizeAsync(width, height);
    const { buffer } = await scaled.toEncodedImageDataAsync("jpg", JPEG_QUALITY_PERCENT);
    return fromByteArray(new Uint8Array(buffer));
};
