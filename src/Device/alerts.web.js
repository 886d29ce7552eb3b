const supported = () => "Notification" in window;

export const askToNotify = async () =>
    supported() && (await Notification.requestPermission()) === "granted";

/** A closed page cannot raise an alert, so one for a later moment (`at`) resolves to false. */
export const notify = async ({ id, title, body, at = 0 }) => {
    if (at > Date.now() || !supported() || Notification.permission !== "granted") return false;
    // Phones' browsers show notifications only through the service worker.
    const worker = await navigator.serviceWorker.getRegistration();
    if (!worker?.active) return false;
    await worker.showNotification(title, { body, tag: id });
    return true;
};

/** Nothing is ever scheduled in a browser. */
export const cancelScheduledAlerts = async () => {};
