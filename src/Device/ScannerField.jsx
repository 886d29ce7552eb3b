import { useEffect, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";

const CHECK_EVERY_MS = 400;

/**
 * React Native gives keys only to a focused field. This unseen one takes the focus whenever no other
 * has it, without showing the keyboard, so that a keyboard-style scanner has somewhere to type.
 */
const ScannerField = ({ onScan }) => {
    const field = useRef(null);
    // React Native skips a `clear` that crosses with a key, so the last code may still lead the text.
    const leftOver = useRef("");
    useEffect(() => {
        // Nothing announces that a field has lost the focus to nobody.
        const take = () => TextInput.State.currentlyFocusedInput() || field.current.focus();
        take();
        const timer = setInterval(take, CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, []);
    return (
        <TextInput
            ref={field}
            aria-hidden
            testID="scanner field"
            caretHidden
            showSoftInputOnFocus={false}
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            onChangeText={text => {
                if (!text.startsWith(leftOver.current)) leftOver.current = "";
            }}
            onSubmitEditing={({ nativeEvent: { text } }) => {
                const code = text.slice(leftOver.current.length).trim();
                leftOver.current = text;
                field.current.clear();
                if (code) onScan(code);
            }}
            style={styles.unseen}
        />
    );
};

const styles = StyleSheet.create({
    unseen: { position: "absolute", width: 1, height: 1, padding: 0, opacity: 0 },
});

export default ScannerField;
