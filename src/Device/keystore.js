import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from "react-native-keychain";

const serviceOf = name => `com.shoppos.${name}`;

/** Null only when nothing is stored: a locked or broken keystore rejects. */
export const readSecret = async name => {
    const entry = await getGenericPassword({ service: serviceOf(name) });
    return entry ? entry.password : null;
};

export const writeSecret = async (name, text) => {
    const stored = await setGenericPassword(name, text, {
        service: serviceOf(name),
        // A sync that outlasts the screen lock must still be able to store a refreshed token.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error("The keystore did not store the secret.");
};

export const removeSecret = async name => {
    await resetGenericPassword({ service: serviceOf(name) });
};
