import { toByteArray } from "base64-js";
import { captureRef } from "react-native-view-shot";

/** A view as a PNG file's bytes. iOS can draw a view that is off the screen only from its layer. */
export const pictureOf = async viewRef =>
    toByteArray(
        await captureRef(viewRef, { format: "png", result: "base64", useRenderInContext: true }),
    );
