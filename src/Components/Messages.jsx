import { useMessages } from "../stores/messages";
import Dialog from "./Dialog";
import Toast from "./Toast";

/** The app and each sheet hold one, and only the top one draws: iOS shows a modal only from the top modal. */
const Messages = ({ layer }) => {
    const { dialog, toast, layers } = useMessages();
    if (layers.at(-1) !== layer) return null;
    return (
        <>
            {toast && <Toast toast={toast} />}
            {dialog && <Dialog key={dialog.title} {...dialog} />}
        </>
    );
};

export default Messages;
