import { readFile, stat } from "@dr.pogodin/react-native-fs";
import { errorCodes, keepLocalCopy, pick } from "@react-native-documents/picker";
import { toByteArray } from "base64-js";
import { Platform } from "react-native";
import { refuseIfLarger } from "./fileRules";
import { pathOf, removeIfPresent } from "./phone/localFiles";

const chooseDocument = async () => {
    try {
        return (await pick({ mode: "import" }))[0];
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
    }
};

export const pickFile = async ({ maxBytes }) => {
    const chosen = await chooseDocument();
    if (!chosen) return null;
    try {
        refuseIfLarger(chosen.size, maxBytes);
        const [copy] = await keepLocalCopy({
            files: [{ uri: chosen.uri, fileName: "picked" }],
            destination: "cachesDirectory",
        });
        if (copy.status !== "success") throw new Error(copy.copyError);

        const path = pathOf(copy.localUri);
        try {
            // A cloud drive may not know the size until the file has been fetched.
            refuseIfLarger((await stat(path)).size, maxBytes);
            return { name: chosen.name ?? "", bytes: toByteArray(await readFile(path, "base64")) };
        } finally {
            // Each copy is made in a folder of its own.
            await removeIfPresent(path.slice(0, path.lastIndexOf("/")));
        }
    } finally {
        // iOS hands over a temporary copy; on Android the address is the user's own document.
        if (Platform.OS === "ios") await removeIfPresent(pathOf(chosen.uri));
    }
};
