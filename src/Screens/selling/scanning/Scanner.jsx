import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Column, IconButton, Notice, Row, TextField } from "../../../Components";
import { colors, radii, sizes } from "../../../Config/theme";
import BarcodeCamera from "../../../Device/BarcodeCamera";
import { watchSightings } from "./sightings";

/** The camera, which keeps scanning until it is unmounted, with a field for typing a code. */
const Scanner = ({ onScan, onClose }) => {
    const { t } = useTranslation("selling");
    const focused = useIsFocused();
    const [newcomers] = useState(watchSightings);
    const [trouble, setTrouble] = useState(null);
    const [typed, setTyped] = useState("");

    const submit = () => {
        if (typed.trim()) onScan(typed.trim());
        setTyped("");
    };

    return (
        <Column gap="sm">
            {trouble && <Notice icon="camera-off" text={t(`scanner.${trouble}`)} />}
            {!trouble && focused && (
                <BarcodeCamera
                    style={styles.camera}
                    onUnavailable={setTrouble}
                    onCodes={codes => newcomers(codes, Date.now()).forEach(code => onScan(code))}
                />
            )}
            <Row gap="sm">
                <TextField
                    grow
                    hideLabel
                    kind="code"
                    label={t("scanner.type")}
                    placeholder={t("scanner.type")}
                    value={typed}
                    onChange={setTyped}
                    onSubmitEditing={submit}
                    submitBehavior="submit"
                    blurOnSubmit={false}
                />
                <Button small kind="tint" title={t("scanner.use")} onPress={submit} />
                {onClose && (
                    <IconButton icon="close" label={t("scanner.close")} onPress={onClose} />
                )}
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({
    camera: {
        height: sizes.photo + sizes.control,
        borderRadius: radii.md,
        overflow: "hidden",
        backgroundColor: colors.black,
    },
});

export default Scanner;
