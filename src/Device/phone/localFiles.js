import { CachesDirectoryPath, exists, unlink } from "@dr.pogodin/react-native-fs";

/** The one place where plain files wait for another app to read them. */
export const SHARED_FOLDER = `${CachesDirectoryPath}/shared`;

/** Pickers answer with percent-encoded file URLs, which the file library does not decode. */
export const pathOf = url => decodeURIComponent(url.replace(/^file:\/\//, ""));

export const removeIfPresent = async path => {
    if (await exists(path)) await unlink(path);
};
