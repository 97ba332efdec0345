let frame;

/** Prints from a hidden frame, which stays until the next one, since some browsers read it after `print` returns. */
export async function printPage(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
  frame.style.cssText = 'position: absolute; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
