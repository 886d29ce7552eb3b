import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes, space } from "../../Config/theme";
import { PASSWORD_LENGTH } from "../../Protocol/signIn";
import { LIMITS } from "../../Rules/limits";
import Button from "../buttons/Button";
import Overlay from "./Overlay";
import Row from "../layout/Row";
import Text from "../display/Text";
import PasswordField from "../fields/PasswordField";
import TextField from "../fields/TextField";

/** Opened by `confirm`, `askReason` and `askPassword`. With a `label` it has a field, whose text is the answer. */
const Dialog = ({ title, message, label, isSecret, confirmLabel, cancelLabel, danger, answer }) => {
    const { t } = useTranslation();
    const [text, setText] = useState("");
    const [tried, setTried] = useState(false);
    const secret = text.length >= PASSWORD_LENGTH.min && text;
    const reply = !label || (isSecret ? secret : text.trim());
    const Field = isSecret ? PasswordField : TextField;
    const fault = isSecret
        ? t("account:passwordHint", { count: PASSWORD_LENGTH.min })
        : t("reasonNeeded");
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
                        <Field
                            autoFocus
                            label={label}
                            value={text}
                            maxLength={LIMITS.name}
                            onChange={setText}
                            onSubmitEditing={accept}
                            error={tried && !reply && fault}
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
