import { readFile } from "@dr.pogodin/react-native-fs";
import { launchImageLibrary } from "react-native-image-picker";
import { Images } from "react-native-nitro-image";
import { DeviceError } from "./DeviceError";
import { encodePhoto } from "./phone/encodePhoto";
import { pathOf, removeIfPresent } from "./phone/localFiles";
import { JPEG_QUALITY_PERCENT, LONGEST_SIDE, MOST_PIXELS } from "./photoSize";

const unreadable = cause =>
    new DeviceError("photoUnreadable", "The picture could not be read.", cause);

/** A base64 JPEG from the photo library, or null when the picker is dismissed. */
export const pickPhoto = async () => {
    const { didCancel, assets, errorMessage } = await launchImageLibrary({
        mediaType: "photo",
        maxWidth: LONGEST_SIDE,
        maxHeight: LONGEST_SIDE,
        quality: JPEG_QUALITY_PERCENT / 100,
        assetRepresentationMode: "compatible",
    });
    if (didCancel) return null;
    if (!assets?.[0]?.uri) throw unreadable(errorMessage);

    const [{ uri, type, width, height }] = assets;
    const path = pathOf(uri);
    // Re-encoding on Android would drop the tag that says which way up a JPEG is.
    const ready = /^image\/jpe?g$/.test(type) && width * height <= MOST_PIXELS;
    try {
        if (ready) return await readFile(path, "base64");
        return await encodePhoto(await Images.loadFromFileAsync(path));
    } catch (error) {
        throw unreadable(error);
    } finally {
        await removeIfPresent(path);
    }
};
