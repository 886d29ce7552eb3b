import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "../../Components";
import { useAction } from "../../Hooks";
import { askForLink } from "./linkNotice";
import PasteLink from "./PasteLink";

/** For someone who was invited, and then registered by password without the invite's link. */
const ProveAddress = ({ email }) => {
    const { t } = useTranslation("account");
    const [notice, setNotice] = useState({ icon: "email-open-outline", text: t("prove.hint") });
    const { run, busy } = useAction(async () => setNotice(await askForLink(email)));
    return (
        <>
            <Notice {...notice} />
            <PasteLink pill small={false} kind="solid" />
            <Button pill kind="outline" title={t("prove.send")} busy={busy} onPress={run} />
        </>
    );
};

export default ProveAddress;
