import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm?url";
import { CODE_FORMATS as formats } from "./codeFormats";

// The library would otherwise fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const browsersOwn = async () => {
    const known = (await window.BarcodeDetector?.getSupportedFormats().catch(() => [])) ?? [];
    return formats.every(name => known.includes(name)) && new window.BarcodeDetector({ formats });
};

/**
 * Resolves to a function that gives the texts of the codes in a picture. It uses the browser's own
 * reader, as Chrome on Android has, and fetches the library's only if there is none or it fails.
 */
export const openCodeReader = async () => {
    let own = await browsersOwn();
    let library;
    return async picture => {
        let codes = own && (await own.detect(picture).catch(() => (own = false)));
        codes ||= await (library ??= new BarcodeDetector({ formats })).detect(picture);
        return codes.map(code => code.rawValue);
    };
};
