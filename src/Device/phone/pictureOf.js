import { toByteArray } from "base64-js";
import { decode } from "fast-png";
import { captureRef } from "react-native-view-shot";

// iOS can draw a view that is off the screen only from its layer.
const OPTIONS = { format: "png", result: "base64", useRenderInContext: true };

/** A view's pixels, as `{ data, width, height, channels, depth }`. */
export const pictureOf = async viewRef => decode(toByteArray(await captureRef(viewRef, OPTIONS)));
