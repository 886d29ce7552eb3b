import { chooseFile } from "./browser/chooseFile";
import { refuseIfLarger } from "./fileRules";

export const pickFile = async ({ maxBytes }) => {
    const file = await chooseFile();
    if (!file) return null;
    refuseIfLarger(file.size, maxBytes);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
