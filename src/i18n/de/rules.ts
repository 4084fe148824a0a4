import type { rules as english } from '../en/rules';
import type { Translation } from '../messages';

export const rules: Translation<typeof english> = {
  rules: {
    billGone: 'Diese Rechnung gibt es nicht mehr.',
    seriesGone: 'Diese Serie gibt es nicht mehr.',
    paymentGone: 'Diese Zahlung gibt es nicht mehr.',
    changedSince:
      'Inzwischen hat sich etwas geändert, deshalb lässt sich das nicht rückgängig machen. Alles bleibt, wie es ist.',
    figuresChanged: '„{{title}}“ hat sich gerade geändert. Prüfe die neuen Zahlen und versuch es noch einmal.',
    confirmDate: 'Bestätige zuerst auf der Startseite, dass das heutige Datum stimmt.',
    unanswered: 'Beantworte zuerst alle Fragen.',
    notRecurring: 'Diese Rechnung wiederholt sich nicht.',
    notScheduled: 'Für den {{day}} ist keine Rechnung geplant.',
    endBeforeBill: 'Die Serie kann nicht vor dieser Rechnung enden. Wähle ein späteres Ende.',
    nothingLeft: 'Alle Termine dieser Serie sind vorbei, es gibt also keinen nächsten. Wähle ein späteres Ende.',
    anchorTooEarly:
      'Spätere Rechnungen können sich nur nach diesem Datum richten, wenn es nach dem vorigen Termin am {{day}} liegt.',
    laterBillPaid:
      '„{{title}}“ zum {{day}} hat eine Zahlung. Der Rhythmus lässt sich daher erst ab dieser Rechnung ändern.',
    skipPaid: '„{{title}}“ zum {{day}} hat eine Zahlung und lässt sich daher nicht auslassen.',
    skipPastEnd: 'Dieses Datum liegt nach dem Ende der Serie. Verschiebe zuerst das Ende.',
    nothingToPause: 'Von heute bis zum {{day}} steht nichts Unbezahltes an.',
    tooManyPeriods: 'Das wären mehr als {{limit, number}} Termine auf einmal. Wähle ein näheres Datum.',
    tooManyParts: 'Ein Ratenplan kann höchstens {{limit}} Raten haben.',
    tooFewParts: 'Ein Ratenplan braucht mindestens 2 Raten.',
    partTooSmall: 'Jede Rate muss größer als 0 sein.',
    partsDiffer: 'Die Raten ergeben {{sum}}, die Rechnung lautet aber auf {{amount}}.',
  },
  questions: {
    undone: 'Rückgängig gemacht.',
    scope: {
      title: 'Auch spätere Rechnungen ändern?',
      message: 'Geändert wird „{{title}}“, fällig am {{day}}. Frühere Rechnungen bleiben, wie sie sind.',
      this: 'Nur diese Rechnung',
      later: 'Diese und spätere',
    },
    currency: {
      title: 'Währung auf {{currency}} ändern?',
      message: 'Es wird nichts umgerechnet: Die bezahlten {{before}} zählen dann als {{after}}.',
      confirm: 'Währung ändern',
    },
    removal: {
      title: 'Spätere Termine entfernen?',
      bills_one: '{{count}} spätere Rechnung wird entfernt.',
      bills_other: '{{count}} spätere Rechnungen werden entfernt.',
      payments_one: 'Auch {{count}} automatische Zahlung wird entfernt.',
      payments_other: 'Auch {{count}} automatische Zahlungen werden entfernt.',
      skips_one: '{{count}} ausgelassener Termin wird verworfen.',
      skips_other: '{{count}} ausgelassene Termine werden verworfen.',
      confirm: 'Entfernen',
    },
    passed: {
      title_one: '{{count}} späterer Termin ist schon vorbei',
      title_other: '{{count}} spätere Termine sind schon vorbei',
      message_one: 'Es geht um {{total}}. Der nächste Termin ist der {{day}}.',
      message_other: 'Zusammen sind das {{total}}. Der nächste Termin ist der {{day}}.',
      first: 'Die erste Rechnung, fällig am {{day}}, ist dann ebenfalls offen oder rückt auf diesen Termin.',
      owed: 'Noch offen',
      next: 'Ab dem nächsten Termin',
      ended: 'Ist beendet',
    },
    alreadyPaid: {
      title: 'Wurde schon abgebucht?',
      message_one: '{{count}} Zahlung über {{total}} war vor heute fällig.',
      message_other: '{{count}} Zahlungen über insgesamt {{total}} waren vor heute fällig.',
      yes: 'Ja, ist bezahlt',
      no: 'Nein, ist überfällig',
    },
    surplus: {
      title: 'Überzahlung erfassen?',
      message: 'Das sind {{amount}} mehr, als noch offen ist. Als Überzahlung erfasst, steht der Restbetrag auf 0.',
      split: 'Auf spätere Rechnungen angerechnet, wird erfasst:',
      share: '{{amount}} für den {{day}}',
      overpay: 'Überzahlung erfassen',
      later: 'Auf spätere anrechnen',
    },
  },
};
