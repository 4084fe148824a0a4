import type { receipts as english } from '../en/receipts';
import type { Translation } from '../messages';

export const receipts: Translation<typeof english> = {
  receipts: {
    label: 'Belege',
    title: 'Beleg',
    count: '{{count}} von {{limit}}',
    camera: 'Foto aufnehmen',
    library: 'Foto wählen',
    file: 'Datei anhängen',
    open: 'Beleg {{number}} öffnen',
    removeNumber: 'Beleg {{number}} entfernen',
    image: 'Bild des Belegs',
    pdf: 'PDF',
    openPdf: 'PDF öffnen',
    share: 'Teilen',
    removed: 'Beleg entfernt. Die Zahlung bleibt.',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    missing: 'Dieser Beleg lässt sich hier nicht anzeigen.',
    recovered: 'Die App wurde beendet, während du fotografiert hast.',
    attachRecovered: 'Dieses Foto anhängen',
    cameraDenied:
      'Die App darf die Kamera nicht nutzen. Erlaube es in den Einstellungen des Geräts oder hänge eine Datei an.',
    wrongType: '„{{name}}“ ist weder Foto noch PDF. Möglich sind JPEG, PNG, WebP, GIF, HEIC und PDF.',
    tooLarge: '„{{name}}“ ist größer als die erlaubten {{limit}} MB je Beleg.',
    tooMany: 'Eine Zahlung kann höchstens {{limit}} Belege haben.',
  },
};
