import { useNavigation } from "@react-navigation/native";
import { memo, useRef } from "react";
import { Afterwards, Button, Page } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { nameOnPaper } from "../../Config/people";
import { shareImage } from "../../Device/share";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { describeReceipt } from "../../Paper/receipt";
import PaperButtons from "../paper/PaperButtons";
import PaperSize from "../paper/PaperSize";
import Slip from "../paper/Slip";
import { useHandOver } from "../paper/useHandOver";
import { usePaper } from "../paper/usePaper";
import WhatsAppButton from "../paper/WhatsAppButton";
import HandOver, { movesCash } from "./HandOver";
import SaleActions from "./SaleActions";
import SaleNotices from "./SaleNotices";

const t = wordsIn("selling");

const ReceiptView = ({ doc, fresh }) => {
    const shop = useShop();
    const navigation = useNavigation();
    const paper = usePaper();
    const slip = useRef(null);
    const setting = {
        t,
        format: useFormat(),
        business: shop.business,
        location: useLocationName(doc.locationId),
        servedBy: nameOnPaper(shop, doc),
        copy: !fresh || paper.printed,
    };
    const content = describeReceipt(doc, { ...setting, sheet: paper.size === "a4" });
    const onRoll = () => describeReceipt(doc, setting);
    const image = useAction(() => shareImage({ viewRef: slip, name: content.name }));
    useHandOver(paper, { fresh, cash: movesCash(doc), content: onRoll });

    // An earlier sale is opened in order to act on it, and its lines may run to many screens.
    const actions = doc.kind === "sale" && <SaleActions sale={doc} />;

    return (
        <Page
            title={t(`receipt.${doc.kind}`)}
            subtitle={doc.number}
            actions={[
                { icon: "image-outline", label: t("receipt.shareImage"), onPress: image.run },
            ]}
            footer={
                <>
                    <PaperButtons paper={paper} content={() => content}>
                        <WhatsAppButton
                            contactId={doc.contactId}
                            text={() => paper.asText(onRoll())}
                        />
                    </PaperButtons>
                    {shop.can("sell") && (
                        <Button
                            icon="plus"
                            title={t("receipt.newSale")}
                            onPress={() => navigation.popTo("Sell")}
                        />
                    )}
                </>
            }
        >
            {fresh && !doc.reversed ? <HandOver doc={doc} /> : <SaleNotices doc={doc} />}
            {!fresh && actions}
            <Slip ref={slip} content={content} />
            {fresh ? (
                <Afterwards>
                    <PaperSize />
                    {actions}
                </Afterwards>
            ) : (
                <PaperSize />
            )}
        </Page>
    );
};

export default memo(ReceiptView);
