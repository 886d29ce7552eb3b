import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes, space } from "../../Config/theme";
import { LIMITS } from "../../Rules/limits";
import Button from "../buttons/Button";
import Overlay from "./Overlay";
import Row from "../layout/Row";
import Text from "../display/Text";
import TextField from "../fields/TextField";

/** Opened by `confirm` and `askReason`. With a `label` it has a field, whose text is the answer. */
const Dialog = ({ title, message, label, confirmLabel, cancelLabel, danger, answer }) => {
    const { t } = useTranslation();
    const [text, setText] = useState("");
    const [tried, setTried] = useState(false);
    const reply = label ? text.trim() : true;
    const accept = () => (reply ? answer(reply) : setTried(true));
    const cancel = () => answer(null);
    return (
        <Overlay label={title} onClose={cancel} style={styles.centre}>
            <View style={styles.dialog}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {Boolean(message) && <Text tone="muted">{message}</Text>}
                    {Boolean(label) && (
                        <TextField
                            autoFocus
                            label={label}
                            value={text}
                            maxLength={LIMITS.name}
                            onChange={setText}
                            onSubmitEditing={accept}
                            error={tried && !reply && t("reasonNeeded")}
                        />
                    )}
                    <Row wrap style={styles.buttons}>
                        {cancelLabel !== null && (
                            <Button
                                kind="tint"
                                hue="grey"
                                title={cancelLabel ?? t("cancel")}
                                onPress={cancel}
                                style={styles.button}
                            />
                        )}
                        <Button
                            hue={danger ? "red" : "blue"}
                            title={confirmLabel ?? t("done")}
                            onPress={accept}
                            style={styles.button}
                        />
                    </Row>
                </ScrollView>
            </View>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    centre: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.md },
    dialog: {
        width: "100%",
        maxWidth: sizes.dialog,
        maxHeight: "90%",
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
        ...shadows.dialog,
    },
    content: { padding: space.lg, gap: space.ms },
    buttons: { marginTop: space.sm },
    button: { flexGrow: 1, maxWidth: "100%" },
});

export default Dialog;
