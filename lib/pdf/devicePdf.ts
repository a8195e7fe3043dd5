import type { Pdf } from './Pdf';

export const devicePdf: Pdf = {
  render: async (report, logo) => (await import('./renderPdf')).renderPdf(report, logo),
  checkLogo: async (logo) => (await import('./renderPdf')).checkLogo(logo),
};
