import { useTranslation } from "react-i18next";
import { Button, Field, IconButton, Row } from "../../Components";
import { MOST_BARCODES } from "../../Rules/products/product";
import BarcodeField from "./BarcodeField";

const FurtherBarcodesField = ({ value, onChange, ...field }) => {
    const { t } = useTranslation("products");
    return (
        <Field {...field}>
            {value.map((code, place) => {
                const label = t("fields.furtherBarcode", { number: place + 2 });
                return (
                    <Row key={place}>
                        <BarcodeField
                            grow
                            hideLabel
                            autoFocus={code === ""}
                            label={label}
                            value={code}
                            onChange={typed =>
                                onChange(value.map((one, n) => (n === place ? typed : one)))
                            }
                        />
                        <IconButton
                            icon="trash-can-outline"
                            tone="red"
                            label={t("fields.removeBarcode", { label })}
                            onPress={() => onChange(value.filter((_, n) => n !== place))}
                        />
                    </Row>
                );
            })}
            {value.length < MOST_BARCODES && (
                <Button
                    small
                    kind="tint"
                    icon="plus"
                    title={t("fields.addBarcode")}
                    onPress={() => onChange([...value, ""])}
                />
            )}
        </Field>
    );
};

export default FurtherBarcodesField;
