import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, Hero, Notice, Page, Row } from "../../Components";
import { shareImage } from "../../Device/share";
import { useAction, useFormat, useShop } from "../../Hooks";
import { describeReceipt, receiptPage } from "../../Paper/receipt";
import { usePaper } from "../paper/usePaper";
import LateButton from "./LateButton";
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

    const location =
        shop.allLocations.length > 1 && shop.allLocations.find(({ id }) => id === doc.locationId);
    const receipt = describeReceipt(doc, { t, format, location, copy: !fresh || printed });
    const name = `${receipt.title} ${doc.number}`;
    const content = () => ({
        ...receiptPage(receipt, { t, footer: shop.business.receiptFooter }),
        name,
    });
    const print = async () => {
        await paper.print(content());
        setPrinted(true);
    };
    const image = useAction(() => shareImage({ viewRef: slip, name }));

    const handOver = [
        doc.change > 0 && { label: t("receipt.giveChange"), value: format.money(doc.change) },
        doc.refund > 0 && { label: t("returning.refund"), value: format.money(doc.refund) },
        doc.kind === "sale" && { label: t("receipt.done"), value: format.money(doc.total) },
    ].find(Boolean);

    return (
        <Page
            title={receipt.title}
            subtitle={doc.number}
            footer={
                <>
                    <Row>
                        <Button
                            grow
                            small
                            kind="tint"
                            icon="printer"
                            title={t("print")}
                            disabled={paper.busy}
                            onPress={print}
                        />
                        <Button
                            grow
                            small
                            kind="tint"
                            icon="file-pdf-box"
                            title={t("receipt.pdf")}
                            label={t("receipt.sharePdf")}
                            disabled={paper.busy}
                            onPress={() => paper.share(content())}
                        />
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
                    </Row>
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
                    text={doc.reversal.reason ?? t("status.voided")}
                />
            )}
            <Slip ref={slip} receipt={receipt} />
            <Chips
                wrap
                label={t("receipt.paper")}
                options={paper.sizes}
                value={paper.size}
                onChange={paper.setSize}
            />
            {doc.kind === "sale" && <SaleActions sale={doc} />}
        </Page>
    );
};

export default ReceiptView;
