import { StyleSheet as FullStyleSheet } from "react-native-web";

/** react-native-web's, but a style becomes CSS when it is first used, and not as the app starts. */
export const StyleSheet = {
    ...FullStyleSheet,
    create(styles) {
        const sheet = {};
        for (const name in styles) {
            let made;
            const get = () => (made ??= FullStyleSheet.create({ it: styles[name] }).it);
            Object.defineProperty(sheet, name, { get, enumerable: true });
        }
        return sheet;
    },
};
