/** React Native gives keys only to a focused field, so on a phone a scanner types into ScannerField. */
export const onHardwareKeys = () => () => {};
