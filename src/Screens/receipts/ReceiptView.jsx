import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Hero, LateButton, Notice, Page } from "../../Components";
import { shareImage } from "../../Device/share";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { describeReceipt, receiptPage } from "../../Paper/receipt";
import PaperButtons from "../paper/PaperButtons";
import PaperSize from "../paper/PaperSize";
import { usePaper } from "../paper/usePaper";
import SaleActions from "./SaleActions";
import Slip from "./Slip";

const ReceiptView = ({ doc, fresh }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const paper = usePaper();
    const slip = useRef(null);
    const [printed, setPrinted] = useState(false);

    const location = useLocationName(doc.locationId);
    const receipt = describeReceipt(doc, { t, format, location, copy: !fresh || printed });
    const name = `${receipt.title} ${doc.number}`;
    const content = () => ({
        ...receiptPage(receipt, { t, footer: shop.business.receiptFooter }),
        name,
    });
    const image = useAction(() => shareImage({ viewRef: slip, name }));

    const handOver = [
        doc.change > 0 && { label: t("receipt.giveChange"), value: format.money(doc.change) },
        doc.refund > 0 && { label: t("returning.refund"), value: format.money(doc.refund) },
        doc.kind === "sale" && { label: t("receipt.done"), value: format.money(doc.total) },
    ].find(Boolean);

    // An earlier sale is opened in order to act on it, and its lines may run to many screens.
    const actions = doc.kind === "sale" && <SaleActions sale={doc} />;

    return (
        <Page
            title={receipt.title}
            subtitle={doc.number}
            footer={
                <>
                    <PaperButtons
                        paper={paper}
                        content={content}
                        onPrinted={() => setPrinted(true)}
                    >
                        <Button
                            grow
                            small
                            kind="tint"
                            icon="image-outline"
                            title={t("receipt.image")}
                            label={t("receipt.shareImage")}
                            busy={image.busy}
                            onPress={image.run}
                        />
                    </PaperButtons>
                    {shop.can("sell") && (
                        <LateButton
                            icon="plus"
                            title={t("receipt.newSale")}

                            onPress={() => navigation.popTo("Sell")}
                        />
                    )}
                </>
            }
        >
            {fresh && handOver && !doc.reversed && <Hero figures={[handOver]} />}
            {doc.reversal && (
                <Notice
                    hue="red"
                    title={t("receipt.voided", { date: format.dateTime(doc.reversal.at) })}
                    text={doc.reversal.reason ?? t("billStatus.voided")}
                />
            )}
            {!fresh && actions}
            <Slip ref={slip} receipt={receipt} />
            <PaperSize />
            {fresh && actions}
        </Page>
    );
};

export default ReceiptView;
