import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../Components";
import Scanner from "../selling/scanning/Scanner";

/** Closes on the first code that it reads. */
const ScanSheet = ({ onScan, onClose }) => {
    const { t } = useTranslation("products");
    const read = useRef(false);
    const take = code => {
        if (read.current) return;
        read.current = true;
        onClose();
        onScan(code);
    };
    return (
        <Sheet title={t("scan")} onClose={onClose}>
            <Scanner onScan={take} />
        </Sheet>
    );
};

export default ScanSheet;
