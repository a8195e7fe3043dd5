import { choices, date, flag, line, link, text } from '@/domain/records/fields';

export const tkgConcerns = ['secrecy', 'personalData', 'disruption'] as const;

export const tkgFields = {
  scope: {
    securityOfficerId: link('users'),
    euContact: line(),
    networks: text(),
    services: text(),
    /** Which of the SoA's catalogues holds the requirements. */
    tkgCatalogue: line(),
    catalogueEdition: line(),
    submittedOn: date(),
  },
  assets: { criticalComponent: flag() },
  risks: { tkgConcerns: choices('frameworks.tkg.concerns', tkgConcerns) },
};
