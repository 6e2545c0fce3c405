import type { Printer } from './ports';

/** A browser makes no file. Sharing opens its print dialog, which can save a PDF. */
export const printer: Printer = {
  print: async (name, html) => ({ name, html, pdf: null }),

  async share({ html }) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    await new Promise((loaded) => {
      frame.addEventListener('load', loaded);
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
};
