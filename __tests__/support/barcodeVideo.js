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
