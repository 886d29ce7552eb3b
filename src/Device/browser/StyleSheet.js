import { StyleSheet as FullStyleSheet } from "react-native-web";

const START_MS = 1000;

const waiting = [];
const makeWaiting = () => waiting.splice(0).forEach(make => make());

/** react-native-web's, but a style becomes CSS only once it is used or the app has had time to start. */
export const StyleSheet = {
    ...FullStyleSheet,
    create(styles) {
        const sheet = {};
        for (const name in styles) {
            let made;
            const get = () => (made ??= FullStyleSheet.create({ it: styles[name] }).it);
            Object.defineProperty(sheet, name, { get, enumerable: true });
            if (waiting.push(get) === 1) setTimeout(makeWaiting, START_MS);
        }
        return sheet;
    },
};
