import { NativeModules } from "react-native";
import { bluetooth } from "./hardware/bluetooth";
import { fileSystem } from "./hardware/fileSystem";
import { installOpSqlite } from "./hardware/opSqlite";
import { services } from "./hardware/services";

// Hermes lacks these, so code that needs one fails here as it would on a phone.
for (const name of [
    "PluralRules",
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "Segmenter",
    "Locale",
]) {
    delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete globalThis.TextDecoder;
delete globalThis.crypto;
delete globalThis.structuredClone;
globalThis.RN$Bridgeless = true;

// Hermes takes "narrowSymbol" to mean "symbol".
Intl.NumberFormat = class extends Intl.NumberFormat {
    constructor(locale, options) {
        const isNarrow = options?.currencyDisplay === "narrowSymbol";
        super(locale, isNarrow ? { ...options, currencyDisplay: "symbol" } : options);
    }
};

// Only the native halves are replaced: each library's own JavaScript still checks our calls.
Object.assign(NativeModules, services, bluetooth, { ReactNativeFs: fileSystem });
installOpSqlite();
jest.mock("react-native/src/private/specs_DEPRECATED/modules/NativeAnimatedModule", () => ({
    __esModule: true,
    default: new Proxy({}, { get: () => () => {} }),
}));

require("../../src/Device/polyfills");
