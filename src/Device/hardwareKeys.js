/** React Native gives keys only to a focused field, so on a phone a scanner types into Search. */
export const onHardwareKeys = () => () => {};
