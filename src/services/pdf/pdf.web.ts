import type { PdfPort } from './port';

const FRAME_ID = 'printout';

export const pdf: PdfPort = {
  openLabel: 'Print or save PDF',
  async open({ title, html }) {
    // Some browsers return from print() while the dialog is open, so a frame stays until the next one replaces it.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, title });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    // The dialog names the file after the outer page.
    const appTitle = document.title;
    document.title = title;
    frame.contentWindow?.print();
    document.title = appTitle;
  },
};
