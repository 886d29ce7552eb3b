import { readFileSync, writeFileSync } from "node:fs";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const WIDTH = 640;
const HEIGHT = 480;
const BAR_PIXELS = 4;

/** Writes a video of one EAN-13, and returns the flags that make it Chromium's camera. */
export const barcodeCameraFlags = async (path, code) => {
    const wasmBinary = readFileSync("node_modules/zxing-wasm/dist/writer/zxing_writer.wasm");
    prepareZXingModule({ overrides: { wasmBinary } });
    const { symbol } = await writeBarcode(code, { format: "EAN13" });

    const left = (WIDTH - symbol.width * BAR_PIXELS) / 2;
    const row = Uint8Array.from({ length: WIDTH }, (_, x) => {
        const bar = Math.floor((x - left) / BAR_PIXELS);
        return bar >= 0 && bar < symbol.width ? symbol.data[bar] : 255;
    });
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
    writeFileSync(path, Buffer.concat([header, Buffer.alloc(WIDTH * HEIGHT, row), noColour]));
    return ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${path}`];
};

export const OWN_READING = "read by the browser";

/** A script that gives a page or a worker a barcode reader with the formats of Chrome on Android. */
export const ownReader = `self.BarcodeDetector = class {
    static getSupportedFormats = async () => ["aztec", "code_128", "code_39", "code_93", "codabar",
        "data_matrix", "ean_13", "ean_8", "itf", "pdf417", "qr_code", "upc_a", "upc_e"];
    async detect() { return [{ rawValue: "${OWN_READING}" }]; }
}; undefined;`;
