import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
    getAccount,
    getOpening,
    mergeContacts,
    saveContact,
    unmergeContact,
} from "../../../Api/contacts/contacts";
import { findLookalikes, listMergedIn } from "../../../Api/contacts/duplicates";
import { Button, Card, confirm, ListRow, Loaded, Notice, Page, toast } from "../../../Components";
import { useAction, useFormat, useShop, useShopQuery } from "../../../Hooks";
import ContactPicker from "../ContactPicker";
import { balanceOf, describeContact } from "../describeContact";

const loadMerges = async (shop, id) => {
    const kept = await getAccount(shop, id);
    return {
        kept,
        suggested: await findLookalikes(shop, kept),
        merged: await listMergedIn(shop, kept.id),
    };
};

const Merges = ({ kept, suggested, merged }) => {
    const { t } = useTranslation("contacts", { keyPrefix: "merge" });
    const shop = useShop();
    const format = useFormat();
    const [picking, setPicking] = useState(false);
    const isEnteredTwice = async other => {
        const amount = (await getOpening(shop, other.id))?.amount;
        if (!amount || amount !== (await getOpening(shop, kept.id))?.amount) return false;
        return confirm({
            title: t("twice"),
            message: t("twiceMessage", {
                amount: format.money(Math.abs(amount)),
                name: other.name,
            }),
            confirmLabel: t("once"),
            cancelLabel: t("both"),
        });
    };
    const merging = useAction(async other => {
        if (other.id === kept.id) return toast(t("same"), { error: true });
        const together = balanceOf(shop, format, {
            ...kept,
            balance: kept.balance + other.balance,
        });
        const question = {
            title: t("confirm", { from: other.name, into: kept.name }),
            message: [
                t("result", { balance: together.text }),
                kept.archived && !other.archived && t("restores", { name: kept.name }),
            ]
                .filter(Boolean)
                .join(" "),
            confirmLabel: t("title"),
        };
        if (!(await confirm(question))) return undefined;
        if (await isEnteredTwice(other)) await saveContact(shop, { id: other.id, opening: 0 });
        await mergeContacts(shop, { fromId: other.id, intoId: kept.id });
        return toast(t("merged"));
    });
    const undoing = useAction(async id => {
        await unmergeContact(shop, id);
        toast(t("undone"));
    });
    return (
        <>
            <Card>
                <ListRow avatar {...describeContact(shop, format, kept)} />
            </Card>
            <Notice text={t("keep", { name: kept.name })} />
            {suggested.length > 0 && (
                <Card title={t("duplicates")}>
                    {suggested.map(other => (
                        <ListRow
                            key={other.id}
                            {...describeContact(shop, format, other)}
                            onPress={() => merging.run(other)}
                        />
                    ))}
                </Card>
            )}
            <Button
                kind="outline"
                icon="magnify"
                title={t("other")}
                onPress={() => setPicking(true)}
            />
            {merged.length > 0 && (
                <Card title={t("mergedIn")}>
                    {merged.map(({ id, name, phone }) => (
                        <ListRow
                            key={id}
                            title={name}
                            subtitle={format.phone(phone)}
                            right={
                                <Button
                                    small
                                    kind="tint"
                                    icon="undo"
                                    title={t("undo")}
                                    label={t("undoLabel", { name })}
                                    onPress={() => undoing.run(id)}
                                />
                            }
                        />
                    ))}
                </Card>
            )}
            <ContactPicker
                visible={picking}
                kind={kept.kind}
                canAdd={false}
                selectedId={kept.id}
                onPick={merging.run}
                onClose={() => setPicking(false)}
            />
        </>
    );
};

const ContactMerge = ({ route }) => {
    const { t } = useTranslation("contacts");
    const query = useShopQuery(loadMerges, route.params.id);
    return (
        <Page title={t("merge.title")}>
            <Loaded query={query}>{data => <Merges {...data} />}</Loaded>
        </Page>
    );
};

export default ContactMerge;
