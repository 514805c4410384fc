import type { Catalog } from '../en';

export const capture: Catalog['capture'] = {
  enterManually: 'Manuell eingeben',
  permission: {
    promptTitle: 'Kamera erlauben',
    continue: 'Weiter',
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedMessage: 'Sie können den Zugriff in den Geräteeinstellungen erlauben.',
    openSettings: 'Einstellungen öffnen',
  },
  measure: {
    title: 'AR-Scan',
    cameraReason:
      'Stowline braucht die Kamera, um ein Packstück zu messen. Kein Bild wird gespeichert oder gesendet.',
    measure: 'Messen',
    measureAgain: 'Neu messen',
    use: 'Übernehmen',
    markCorner: 'Ecke setzen',
    undo: 'Rückgängig',
    noValue: 'noch nicht gemessen',
    inputsLeft_one: 'Messen ist gratis. „Übernehmen“ kostet Ihre letzte AR-Eingabe.',
    inputsLeft_other: 'Messen ist gratis. „Übernehmen“ kostet 1 Ihrer {{count}} AR-Eingaben.',
    quotaUsed: 'Keine AR-Eingaben mehr. Messen bleibt gratis.',
    unlockPro: 'Pro freischalten',
    dimensions: { lengthMm: 'Länge', widthMm: 'Breite', heightMm: 'Höhe' },
    modes: { automatic: 'Automatisch erkennen', corners: 'Ecken selbst setzen' },
    hints: {
      findFloor: 'Langsam über den Boden schwenken',
      trackingLost: 'Position verloren. Langsamer bewegen oder mehr Licht.',
      findBox: 'Packstück anvisieren und langsam umrunden',
      boxFound: 'Messen, wenn der Umriss passt',
      markCorner: 'Bodenecke {{cornerNumber}} von 3 anvisieren',
      markTop: 'Oberkante über einer gesetzten Ecke anvisieren',
      measured: 'Gemessen',
    },
    tips: {
      title: 'So messen Sie',
      place:
        'Stellen Sie das Packstück auf den Boden, eine Handlänge entfernt von Wänden und anderer Ladung.',
      aim: 'Halten Sie aus ein bis zwei Schritten Abstand die Oberseite und zwei Seiten im Bild und bewegen Sie sich langsam.',
      corners: 'Kein Umriss? Setzen Sie drei Bodenecken und die Oberkante selbst.',
      accuracy: 'Kameramaße sind Schätzungen. Messen Sie mit dem Maßband nach, wenn es eng wird.',
    },
    arCore: {
      notice:
        'Diese App nutzt die Google Play-Dienste für AR (ARCore), die von Google bereitgestellt werden und der Datenschutzerklärung und den Nutzungsbedingungen von Google unterliegen.',
      privacyPolicy: 'Google-Datenschutzerklärung',
      terms: 'Google-Nutzungsbedingungen',
    },
    unsupported: {
      title: 'AR wird nicht unterstützt',
      message:
        'Dieses Gerät kann nicht mit der Kamera messen. Messen Sie mit dem Maßband und geben Sie die Maße ein.',
    },
    failed: {
      title: 'AR konnte nicht starten',
      arkit: 'Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut.',
      arcore:
        'Installieren oder aktualisieren Sie die Google Play-Dienste für AR, schließen Sie andere Kamera-Apps und versuchen Sie es erneut.',
    },
  },
  scan: {
    title: 'Dokument scannen',
    previewSubtitle: 'Gescannte Seite',
    cameraReason:
      'Stowline braucht die Kamera, um eine gedruckte Packliste zu lesen. Das Foto wird auf diesem Gerät gelesen und dann gelöscht.',
    framingHint: 'Ganze Tabelle in den Rahmen',
    privacyNote: 'Das Foto wird auf diesem Gerät gelesen und dann gelöscht.',
    takePhoto: 'Foto aufnehmen',
    turnLightOn: 'Licht einschalten',
    turnLightOff: 'Licht ausschalten',
    reading: 'Tabelle wird gelesen …',
    noTable: {
      title: 'Keine Tabelle gefunden',
      message:
        'Legen Sie das Blatt bei gutem Licht flach hin und fotografieren Sie es gerade von oben, samt Spaltenüberschriften.',
    },
    failed: {
      title: 'Der Scan hat nicht geklappt',
      message:
        'Das Foto konnte nicht aufgenommen oder gelesen werden. Schließen Sie andere Kamera-Apps und versuchen Sie es erneut.',
    },
  },
};
