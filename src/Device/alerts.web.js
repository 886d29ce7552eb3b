const supported = () => "Notification" in window;

export const askToNotify = async () =>
    supported() && (await Notification.requestPermission()) === "granted";

export const notify = async ({ id, title, body }) => {
    if (!supported() || Notification.permission !== "granted") return false;
    // Phones' browsers show notifications only through the service worker.
    const worker = await navigator.serviceWorker.getRegistration();
    if (!worker?.active) return false;
    await worker.showNotification(title, { body, tag: id });
    return true;
};
