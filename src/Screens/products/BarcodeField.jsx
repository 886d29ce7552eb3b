import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, TextField } from "../../Components";
import ScanSheet from "./ScanSheet";

const BarcodeField = field => {
    const { t } = useTranslation("products");
    const [scanning, setScanning] = useState(false);
    return (
        <>
            <TextField
                kind="code"
                right={
                    <IconButton
                        icon="barcode-scan"
                        tone="blue"
                        label={t("scan")}
                        onPress={() => setScanning(true)}
                    />
                }
                {...field}
            />
            {scanning && <ScanSheet onScan={field.onChange} onClose={() => setScanning(false)} />}
        </>
    );
};

export default BarcodeField;
