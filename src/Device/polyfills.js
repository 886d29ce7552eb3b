import "intl-pluralrules";
import "react-native-get-random-values";
// React Native's own URL accepts any text and cannot read a shoppos:// link.
import "react-native-url-polyfill/auto";
import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import structuredClone from "@ungap/structured-clone";

globalThis.TextDecoder = TextDecoder;
globalThis.structuredClone = structuredClone;
