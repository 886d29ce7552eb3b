import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "../../Components";
import { takeLink } from "../../stores/startUp";

/** For a link that was read on another device, or that did not open the app. */
const PasteLink = button => {
    const { t } = useTranslation("account");
    const [open, setOpen] = useState(false);
    const [text, setText] = useState("");
    const [refused, setRefused] = useState(null);
    const submit = async () => ((await takeLink(text)) ? setOpen(false) : setRefused(text));
    return (
        <>
            <Button
                small
                kind="text"
                title={t("link.paste")}
                onPress={() => setOpen(true)}
                {...button}
            />
            <Sheet
                visible={open}
                title={t("link.paste")}
                onClose={() => setOpen(false)}
                footer={<Button title={t("link.continue")} onPress={submit} />}
            >
                <TextField
                    autoFocus
                    kind="url"
                    label={t("link.label")}
                    value={text}
                    error={refused === text && t("link.unreadable")}
                    onChange={setText}
                    onSubmitEditing={submit}
                />
            </Sheet>
        </>
    );
};

export default PasteLink;
