import { PixelRatio } from "react-native";

/** A width that is there to hold text, and so grows with the user's text size. */
export const scaled = width => width * PixelRatio.getFontScale();
