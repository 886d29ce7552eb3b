import { DeviceError } from "../DeviceError";
import { JPEG_QUALITY_PERCENT, photoSize } from "../photoSize";

/** A picture file or a video's current frame, as a downscaled base64 JPEG. */
export const encodePhoto = async source => {
    const bitmap = await createImageBitmap(source).catch(error => {
        throw new DeviceError("photoUnreadable", "The picture could not be read.", error);
    });
    const canvas = Object.assign(document.createElement("canvas"), photoSize(bitmap));
    const context = canvas.getContext("2d");
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    return canvas.toDataURL("image/jpeg", JPEG_QUALITY_PERCENT / 100).split(",")[1];
};
