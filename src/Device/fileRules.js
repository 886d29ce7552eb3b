import { DeviceError } from "./DeviceError.js";

const LONGEST_NAME = 60;

export const refuseIfLarger = (size, maxBytes) => {
    if (size > maxBytes) {
        throw new DeviceError("fileTooLarge", `The file is larger than ${maxBytes} bytes.`);
    }
};

/**
 * Names come from users' text, so whatever has a meaning in a path or a file URL is replaced.
 * `extension` is added unless the name already ends with it.
 */
export const safeFileName = (name, extension = /\.\w{1,5}$/.exec(name)?.[0] ?? "") => {
    const stem = name.endsWith(extension) ? name.slice(0, name.length - extension.length) : name;
    const words = stem.replace(/[^\p{L}\p{M}\p{N}_]+/gu, " ").trim();
    return ([...words].slice(0, LONGEST_NAME).join("").replaceAll(" ", "-") || "file") + extension;
};
