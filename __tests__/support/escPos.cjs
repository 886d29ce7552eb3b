// CommonJS, since both the Node and the phone tests use it.
const { deserialize } = require("@react-thermal-printer/printer");

/** "FS .", which turns a printer's Chinese mode off, is the one command that this reader does not know. */
const CHINESE_OFF = "\x1c.";

/**
 * What a printer makes of `bytes`, as react-thermal-printer's reader tells them apart: the `text`, the
 * names of the `commands`, and the picture as rows of `dots` in which "#" is black.
 */
exports.readEscPos = bytes => {
    const read = { text: "", commands: [], dots: [] };
    for (const { name, data } of deserialize(Uint8Array.from(bytes))) {
        if (name === "lf") read.text += "\n";
        else if (name !== "char") read.commands.push(name);
        else if (data !== 0) read.text += String.fromCharCode(data);
        if (name !== "image") continue;
        const bits = data.slice(8).map(byte => byte.toString(2).padStart(8, "0"));
        const dots = bits.join("").replaceAll("0", " ").replaceAll("1", "#");
        read.dots.push(...(dots.match(new RegExp(`.{${data[4] * 8}}`, "g")) ?? []));
    }
    return { ...read, text: read.text.replaceAll(CHINESE_OFF, "") };
};
