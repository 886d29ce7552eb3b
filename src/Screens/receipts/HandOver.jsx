import { Hero, Notice } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useFormat } from "../../Hooks";

const t = wordsIn("selling");

/** Whether a sale, a correction or a return puts cash in the drawer or takes some out. */
export const movesCash = doc =>
    doc.kind === "return"
        ? doc.method === "cash" && doc.refund > 0
        : Boolean((doc.difference ?? doc.tenders).cash);

/** What must change hands now, for a sale or a return that has just been made. */
const HandOver = ({ doc }) => {
    const format = useFormat();
    const figure = (label, amount) => ({ label, value: format.money(Math.abs(amount)) });

    if (doc.difference) {
        const figures = Object.entries(doc.difference).map(([id, amount]) => {
            const method = format.method(id);
            return figure(
                t(amount > 0 ? "correcting.take" : "correcting.handBack", { method }),
                amount,
            );
        });
        return figures.length > 0 ? (
            <Hero figures={figures} />
        ) : (
            <Notice hue="green" title={t("sales.corrected")} text={t("correcting.noDifference")} />
        );
    }
    const first = [
        doc.change > 0 && figure(t("receipt.giveChange"), doc.change),
        doc.refund > 0 && figure(t("returning.refund"), doc.refund),
        doc.kind === "sale" && figure(t("receipt.done"), doc.total),
    ].find(Boolean);
    return first ? <Hero figures={[first]} /> : null;
};

export default HandOver;
