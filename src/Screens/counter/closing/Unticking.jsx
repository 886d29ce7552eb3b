import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, CheckRow, Divider, PagedList, Sheet, Text } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useFormat } from "../../../Hooks";

/** Sales nearly always touch the drawer, so the rest come first, each latest first. */
const likeliestFirst = (a, b) => (a.type === "sales") - (b.type === "sales") || b.at - a.at;

/** Chooses the ids of the cash `records` that never touched the drawer. */
const Unticking = ({ records, value: ids, onChange }) => {
    const { t } = useTranslation("counter");
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const row = ({ id, name, type, at, contactName, money }) => (
        <CheckRow
            title={name}
            subtitle={dotted(
                format.money(money.cash),
                t(`flows.${type}`),
                format.time(at),
                contactName,
            )}
            value={!ids.includes(id)}
            onChange={ticked => onChange(ticked ? ids.filter(other => other !== id) : [...ids, id])}
        />
    );
    return (
        <>
            <Button
                small
                kind="tint"
                icon="checkbox-multiple-marked-outline"
                title={t("closing.untick.open", { count: ids.length })}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet
                    scroll={false}
                    title={t("closing.untick.list")}
                    onClose={close}
                    footer={<Button title={t("done")} onPress={close} />}
                >
                    <PagedList
                        items={[...records].sort(likeliestFirst)}
                        renderItem={row}
                        separator={Divider}
                        header={<Text tone="muted">{t("closing.untick.about")}</Text>}
                        empty={{ icon: "cash-remove", title: t("closing.untick.empty") }}
                    />
                </Sheet>
            )}
        </>
    );
};

export default Unticking;
