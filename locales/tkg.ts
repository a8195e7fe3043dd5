import type { Texts } from './pair';

export const tkg = {
  brings: [
    'Adds the details below, critical components, tags for risks, four checks and the security concept under § 166 TKG. Import the catalogue’s requirements into the SoA.',
    'Ergänzt die folgenden Angaben, kritische Komponenten, Merkmale für Risiken, vier Prüfpunkte und das Sicherheitskonzept nach § 166 TKG. Importieren Sie die Anforderungen des Katalogs in die SoA.',
  ],
  fields: {
    securityOfficerId: ['Security officer', 'Sicherheitsbeauftragte(r)'],
    euContact: ['Contact in the EU', 'Ansprechpartner in der EU'],
    networks: ['Public networks operated', 'Betriebene öffentliche Netze'],
    services: ['Public services provided', 'Erbrachte öffentliche Dienste'],
    tkgCatalogue: ['Catalogue in the SoA', 'Katalog in der SoA'],
    catalogueEdition: ['Edition of the catalogue', 'Fassung des Katalogs'],
    submittedOn: ['Concept submitted on', 'Konzept vorgelegt am'],
    criticalComponent: ['Critical component', 'Kritische Komponente'],
    tkgConcerns: ['Concerns under the TKG', 'Betrifft nach TKG'],
  },
  hints: {
    euContact: ['Name, address, telephone', 'Name, Anschrift, Telefon'],
    networks: ['e.g. Fibre network in the town', 'z. B. Glasfasernetz im Stadtgebiet'],
    services: ['e.g. Internet access and telephony', 'z. B. Internetzugang und Telefonie'],
    catalogueEdition: ['e.g. 2.0', 'z. B. 2.0'],
  },
  concerns: {
    secrecy: ['Secrecy of telecommunications', 'Fernmeldegeheimnis'],
    personalData: ['Personal data', 'Personenbezogene Daten'],
    disruption: ['Disruption', 'Störung'],
  },
  noCatalogue: ['No catalogue named', 'Kein Katalog benannt'],
  checks: {
    contacts: [
      'A security officer and a contact in the EU are named',
      'Sicherheitsbeauftragte(r) und Ansprechpartner in der EU sind benannt',
    ],
    described: [
      'Networks or services, the catalogue and its edition are stated',
      'Netze oder Dienste, der Katalog und seine Fassung sind angegeben',
    ],
    concerns: [
      'Secrecy of telecommunications, personal data and disruption each have a risk',
      'Zu Fernmeldegeheimnis, personenbezogenen Daten und Störungen gibt es je ein Risiko',
    ],
    unchanged: [
      'Nothing in the security concept has changed since it was submitted',
      'Im Sicherheitskonzept hat sich seit der Vorlage nichts geändert',
    ],
  },
  report: {
    title: ['Security concept (§ 166 TKG)', 'Sicherheitskonzept nach § 166 TKG'],
    purpose: [
      'The networks and services, the threats assumed, and the measures against the catalogue’s requirements.',
      'Die Netze und Dienste, die angenommenen Gefährdungen und die Maßnahmen zu den Anforderungen des Katalogs.',
    ],
    operator: ['1 Operator and contacts', '1 Betreiber und Ansprechpartner'],
    networks: ['2 Networks and services', '2 Netze und Dienste'],
    components: ['Critical components', 'Kritische Komponenten'],
    threats: ['3 Assumed threats', '3 Angenommene Gefährdungen'],
    threatsLegend: [
      'Open risks to the secrecy of telecommunications, personal data, undisturbed operation or a critical component.',
      'Offene Risiken für das Fernmeldegeheimnis, personenbezogene Daten, den ungestörten Betrieb oder eine kritische Komponente.',
    ],
    requirements: ['4 Requirements of the catalogue', '4 Anforderungen des Katalogs'],
    measures: ['5 Measures taken and planned', '5 Getroffene und geplante Maßnahmen'],
  },
} satisfies Texts;
