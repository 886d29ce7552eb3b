import { chooseFile } from "./browser/chooseFile";
import { encodePhoto } from "./browser/encodePhoto";

export const pickPhoto = async () => {
    const file = await chooseFile("image/*");
    return file && encodePhoto(file);
};
