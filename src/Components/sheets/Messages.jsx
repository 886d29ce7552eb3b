import { useMessages } from "../../stores/messages";
import Dialog from "./Dialog";

/** The app and each sheet hold one, and only the top one draws: iOS shows a modal only from the top modal. */
const Messages = ({ layer }) => {
    const dialog = useMessages(({ dialog, layers }) => layers.at(-1) === layer && dialog);
    return dialog ? <Dialog key={dialog.title} {...dialog} /> : null;
};

export default Messages;
