import "intl-pluralrules";
import "react-native-get-random-values";
// React Native's own URL accepts any text and cannot read a shoppos:// link.
import "react-native-url-polyfill/auto";
import { TextDecoder } from "@kayahr/text-encoding/no-encodings";
import "@kayahr/text-encoding/encodings/utf-16be";
import "@kayahr/text-encoding/encodings/utf-16le";
import "@kayahr/text-encoding/encodings/windows-1252";

// Imported files come in UTF-8 or one of the three encodings above.
globalThis.TextDecoder = TextDecoder;
