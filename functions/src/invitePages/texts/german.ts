import type { PageTexts } from './pageTexts';

export const german: PageTexts = {
  inviteTitle: 'Lass uns gemeinsam lesen',
  openApp: 'In Halqa öffnen',
  installTitle: 'Du hast Halqa noch nicht?',
  installHint:
    'Installiere die App kostenlos. Öffne dann diesen Link noch einmal oder wähle unter Gruppen „Code eingeben“.',
  notFound:
    'Diese Seite gibt es nicht. Falls du eine Einladung geöffnet hast, lass dir den Link noch einmal schicken.',
  publisher: 'Anbieter',
  deletionHint:
    'Öffne in der App „Mehr“ und wähle „Konto löschen“. Es geht auch hier: Wir senden dir per E-Mail einen Code, der bestätigt, dass das Konto dir gehört.',
  deletedData:
    'Name, E-Mail-Adresse, Leseverlauf, Abzeichen, Lesezeichen, Mitteilungen, Feedback und Meldungen werden sofort gelöscht.',
  deletionDone:
    'Zu dieser Adresse gibt es kein Halqa-Konto mehr. Entferne die App von deinem Handy, um auch die Daten dort zu löschen.',
  privacy: [
    {
      heading: 'Kurz gesagt',
      text: 'Halqa ist kostenlos, zeigt keine Werbung, enthält kein Tracking und verkauft keine Daten.',
    },
    {
      heading: 'Was wir speichern',
      text: 'Deine E-Mail-Adresse, deinen Namen, Sprache, Darstellung und eine zufällige Kennung deiner Installation. Deine Gruppen, Teile, gelesenen Seiten, Lesetage, Abzeichen, Leseposition, Lesezeichen und deinen Plan. Deine Mitteilungen, blockierte Personen sowie dein Feedback und deine Meldungen. Wir nutzen das nur, um Halqa für dich zu betreiben und Missbrauch zu verhindern. Diese Angaben können auf deine Religion hinweisen; du machst sie freiwillig.',
    },
    {
      heading: 'Was andere sehen',
      text: 'Mitglieder deiner Gruppen sehen deinen Namen, deine Teile und deinen Fortschritt, nie deine E-Mail-Adresse. Alle Angemeldeten sehen Name, Beschreibung, Fortschritt und Leitung einer öffentlichen Gruppe und können ihr beitreten.',
    },
    {
      heading: 'Dein Standort',
      text: 'Die Gebetszeiten werden auf deinem Handy berechnet. Dein Standort wird nie an uns gesendet.',
    },
    {
      heading: 'Dienstleister',
      text: 'Konten und Daten liegen bei Google Firebase und können außerhalb deines Landes verarbeitet werden. Ein E-Mail-Dienst stellt die Anmeldecodes zu. Diese Dienstleister und der Server, von dem du Rezitationen abspielst oder lädst, sehen deine IP-Adresse.',
    },
    {
      heading: 'Wie lange wir speichern',
      text: 'Bis du dein Konto löschst. Fertig gelesene Teile bleiben danach ohne deinen Namen in ihren Gruppen. Technische Protokolle werden für begrenzte Zeit aufbewahrt. Wenn du einen Code anforderst, speichern wir etwa einen Tag lang einen Hashwert deiner IP-Adresse, um Missbrauch zu verhindern.',
    },
    {
      heading: 'Deine Rechte',
      text: 'In der App kannst du deinen Namen ändern und dein Konto löschen. Für eine Kopie deiner Daten, eine Berichtigung, einen Widerspruch oder den Widerruf deiner Einwilligung schreib an die Adresse unten. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
    },
  ],
  terms: [
    {
      heading: 'Halqa nutzen',
      text: 'Die Nutzung von Halqa ist kostenlos. Behalte deine Anmeldedaten für dich. Kinder brauchen die Erlaubnis ihrer Erziehungsberechtigten.',
    },
    {
      heading: 'Respekt vor anderen',
      text: 'Namen, Gruppentitel und Beschreibungen dürfen nicht beleidigend, hasserfüllt, irreführend, rechtswidrig oder Werbung sein. Belästigung wird nicht geduldet. Du bist für deine Texte verantwortlich und erlaubst uns, sie den Personen zu zeigen, für die sie bestimmt sind.',
    },
    {
      heading: 'Meldungen',
      text: 'In der App kannst du eine Gruppe oder ein Mitglied melden und Personen blockieren. Eine öffentliche Gruppe, die drei Personen melden, erscheint bis zu unserer Prüfung nicht unter „Entdecken“. Bei Verstößen können wir Inhalte entfernen und Konten schließen.',
    },
    {
      heading: 'Gebetszeiten und Texte',
      text: 'Gebetszeiten und Hidschri-Daten können von denen deiner Moschee abweichen; folge im Zweifel deiner Moschee. Übersetzungen geben Bedeutungen wieder und ersetzen den arabischen Text nicht. Die Quellen sind in der App genannt.',
    },
    {
      heading: 'Verfügbarkeit',
      text: 'Wir arbeiten sorgfältig, können aber nicht zusagen, dass Halqa immer verfügbar oder fehlerfrei ist. Deine gesetzlichen Rechte bleiben unberührt.',
    },
    {
      heading: 'Ende und Änderungen',
      text: 'Du kannst dein Konto jederzeit löschen. Änderungen dieser Bedingungen veröffentlichen wir auf dieser Seite.',
    },
  ],
};
