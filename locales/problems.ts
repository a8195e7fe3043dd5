import type { Texts } from './pair';

/** Why a write is refused. The names are the codes that the rules and the server give. */
export const problems = {
  required: ['Please fill in this field.', 'Bitte füllen Sie dieses Feld aus.'],
  invalid: ['This value is not valid.', 'Dieser Wert ist ungültig.'],
  tooLong: [
    'At most {{limit, number}} characters fit here.',
    'Hier sind höchstens {{limit, number}} Zeichen möglich.',
  ],
  tooMany: [
    'At most {{limit, number}} entries fit here.',
    'Hier sind höchstens {{limit, number}} Einträge möglich.',
  ],
  tooSmall: ['Enter {{limit, number}} or more.', 'Geben Sie mindestens {{limit, number}} ein.'],
  tooLarge: ['Enter {{limit, number}} or less.', 'Geben Sie höchstens {{limit, number}} ein.'],
  notANumber: ['Enter a number, such as 12.5.', 'Geben Sie eine Zahl ein, etwa 12,5.'],
  notWhole: ['Enter a whole number.', 'Geben Sie eine ganze Zahl ein.'],
  notADate: ['Enter a date, such as 31/12/2027.', 'Geben Sie ein Datum ein, etwa 31.12.2027.'],
  notAnInstant: ['Enter a date and a time.', 'Geben Sie Datum und Uhrzeit ein.'],
  inTheFuture: ['This lies in the future.', 'Dieser Zeitpunkt liegt in der Zukunft.'],
  numberTaken: ['This number has already been used.', 'Diese Nummer wurde bereits vergeben.'],
  unknownRecord: ['The linked record does not exist.', 'Der verknüpfte Eintrag existiert nicht.'],

  readOnly: [
    'The app is read-only until a valid licence is entered.',
    'Ohne gültige Lizenz ist die App schreibgeschützt.',
  ],
  forbidden: ['Your role may not make this change.', 'Ihre Rolle darf diese Änderung nicht vornehmen.'],
  officerOnly: [
    'Only the ISMS officer reassigns or deletes a risk.',
    'Nur die oder der ISB darf ein Risiko neu zuweisen oder löschen.',
  ],
  managementOnly: [
    'Only management raises the threshold.',
    'Nur die Geschäftsführung darf die Akzeptanzschwelle anheben.',
  ],
  frozen: [
    'This record is final and cannot be changed.',
    'Dieser Eintrag ist endgültig und kann nicht geändert werden.',
  ],
  permanent: [
    'This record is in use and cannot be deleted.',
    'Dieser Eintrag wird verwendet und kann nicht gelöscht werden.',
  ],
  notYourSignature: [
    'You can sign only in your own name and role.',
    'Sie können nur im eigenen Namen und in der eigenen Rolle unterzeichnen.',
  ],

  awaitsSigner: [
    'The server lost this signature when it was restored. It is kept here until its signer’s device sends it again.',
    'Der Server hat diese Unterzeichnung bei einer Wiederherstellung verloren. Sie bleibt hier erhalten, bis das Gerät der unterzeichnenden Person sie erneut sendet.',
  ],
  fileRefused: [
    'The server does not take the file “{{name}}”.',
    'Der Server nimmt die Datei „{{name}}“ nicht an.',
  ],
  fileStopsMove: [
    'The server does not take the file “{{name}}”, so nothing was moved. Ask its operator whether files of this size get through. Unless the file was approved, you can also open the workspace in standalone mode, remove the file, and choose “Erase removed files” in Settings.',
    'Der Server nimmt die Datei „{{name}}“ nicht an, daher wurde nichts übertragen. Fragen Sie den Betreiber, ob Dateien dieser Größe durchgelassen werden. Wurde die Datei nie freigegeben, können Sie auch den Arbeitsbereich als Einzelplatz öffnen, die Datei entfernen und in den Einstellungen „Entfernte Dateien löschen“ wählen.',
  ],
  tooLargeToSend: [
    'This record is larger than the server takes. Shorten its texts.',
    'Dieser Eintrag ist größer, als der Server annimmt. Kürzen Sie seine Texte.',
  ],

  unfinished: [
    'This is not ready for approval. An audit has to be done first, and a review finalised.',
    'Das kann noch nicht freigegeben werden. Ein Audit muss erst durchgeführt, eine Bewertung erst abgeschlossen sein.',
  ],
  managementApproves: ['Only management approves this.', 'Das kann nur die Geschäftsführung freigeben.'],
  officerApproves: [
    'Only the ISMS officer or management approves a document.',
    'Ein Dokument können nur ISB oder Geschäftsführung freigeben.',
  ],
  auditorApproves: [
    'Only an auditor or management approves an audit report.',
    'Einen Auditbericht können nur Auditor(in) oder Geschäftsführung freigeben.',
  ],

  primaryCannotLink: [
    'A primary asset cannot be linked to other primary assets.',
    'Ein Informationswert kann nicht mit anderen Informationswerten verknüpft werden.',
  ],
  tooManyPrimaries: [
    'A secondary asset can be linked to at most three primary assets. If it needs more protection, set an override.',
    'Ein unterstützender Wert kann mit höchstens drei Informationswerten verknüpft werden. Braucht er mehr Schutz, legen Sie eine Abweichung fest.',
  ],
  notAPrimary: [
    'Only primary assets can be linked here.',
    'Hier können nur Informationswerte verknüpft werden.',
  ],
  hasSecondaries: [
    'Unlink its secondary assets first.',
    'Lösen Sie zuerst die Verknüpfungen der unterstützenden Werte.',
  ],
  overrideNeedsReason: ['Choose a reason for the override.', 'Wählen Sie einen Grund für die Abweichung.'],

  exclusionNeedsReason: ['Please justify the exclusion.', 'Bitte begründen Sie den Ausschluss.'],
  identifierTaken: [
    'The catalogue already has a control with this identifier.',
    'Der Katalog enthält bereits ein Control mit dieser Kennung.',
  ],

  staleAssessment: [
    'A changed risk needs a new assessment.',
    'Ein geändertes Risiko braucht eine neue Bewertung.',
  ],
  needsResidual: ['Rate the residual likelihood and impact first.', 'Bewerten Sie zuerst das Restrisiko.'],
  aboveThreshold: [
    'Residual score {{score}} is above the threshold of {{threshold}}. Only the risk owner or management can accept it.',
    'Der Restrisikowert {{score}} liegt über der Akzeptanzschwelle von {{threshold}}. Nur Risikoeigentümer oder Geschäftsführung können ihn akzeptieren.',
  ],
  auditorCannotAccept: [
    'An auditor cannot accept risks.',
    'Auditorinnen und Auditoren können keine Risiken akzeptieren.',
  ],
  notYourRisk: ['This risk belongs to another owner.', 'Dieses Risiko hat einen anderen Eigentümer.'],

  needsAwareness: [
    'Reporting deadlines run from this moment. Please enter it.',
    'Ab diesem Zeitpunkt laufen die Meldefristen. Bitte tragen Sie ihn ein.',
  ],
  awareTooEarly: [
    'This lies before the incident happened.',
    'Dieser Zeitpunkt liegt vor dem Eintritt des Vorfalls.',
  ],
  sentTooEarly: [
    'A report cannot have been sent before you became aware.',
    'Eine Meldung kann nicht vor der Kenntniserlangung gesendet worden sein.',
  ],

  cannotFinalise: [
    'Only the ISMS officer or management finalises a review.',
    'Nur die oder der ISB oder die Geschäftsführung kann eine Bewertung abschließen.',
  ],
  needsRootCause: [
    'A corrective action needs its root cause before it is done.',
    'Eine Korrekturmaßnahme braucht ihre Ursache, bevor sie erledigt ist.',
  ],
  needsEffectiveness: ['Say whether the action was effective.', 'Geben Sie an, ob die Maßnahme wirksam war.'],
} satisfies Texts;
