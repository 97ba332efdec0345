// Toasts and questions, asked for from anywhere and drawn by FeedbackHost.
import { errorText } from '#i18n';

let host;

export function attachFeedbackHost(next) {
  host = next;
  return () => (host = undefined);
}

/** `action` is `{label, onPress, onGone}`, such as Undo. `onGone` is called once it is no longer on offer. */
export const toast = (text, action) => host?.showToast({ text, action });
export const dismissToast = () => host?.showToast(undefined);
export const toastFailure = (failure) => toast(errorText(failure));

/** Resolves to true if the user chose `action`, the label of the confirming button. `details` go under `body`. */
export const confirm = ({ title, body, details, action, danger }) =>
  new Promise((resolve) => host.ask({ title, body, details, action, danger, resolve }));
