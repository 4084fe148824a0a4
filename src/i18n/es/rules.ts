import type { rules as english } from '../en/rules';
import type { Translation } from '../messages';

export const rules: Translation<typeof english> = {
  rules: {
    billGone: 'Esta factura ya no existe.',
    seriesGone: 'Esta serie ya no existe.',
    paymentGone: 'Este pago ya no existe.',
    changedSince: 'Algo ha cambiado desde entonces, así que no se puede deshacer. Todo sigue igual.',
    figuresChanged: '«{{title}}» acaba de cambiar. Revisa las nuevas cifras y vuelve a intentarlo.',
    confirmDate: 'Confirma primero en Inicio que la fecha de hoy es correcta.',
    unanswered: 'Responde primero a todas las preguntas.',
    notRecurring: 'Esta factura no se repite.',
    notScheduled: 'No hay ninguna factura prevista para el {{day}}.',
    endBeforeBill: 'La serie no puede terminar antes de esta factura. Elige un final posterior.',
    nothingLeft:
      'Ya han pasado todas las fechas de esta serie, así que no hay próximo vencimiento. Elige un final posterior.',
    anchorTooEarly:
      'Las siguientes facturas solo pueden seguir esta fecha si es posterior al vencimiento anterior, el {{day}}.',
    laterBillPaid:
      '«{{title}}» del {{day}} tiene un pago, así que la frecuencia solo puede cambiar a partir de esa factura.',
    skipPaid: '«{{title}}» del {{day}} tiene un pago, así que no se puede omitir.',
    skipPastEnd: 'Esa fecha es posterior al final de la serie. Cambia primero el final.',
    nothingToPause: 'No hay nada pendiente entre hoy y el {{day}}.',
    tooManyPeriods: 'Serían más de {{limit, number}} periodos de una vez. Elige una fecha más cercana.',
    tooManyParts: 'Un plan admite {{limit}} cuotas como máximo.',
    tooFewParts: 'Un plan necesita al menos 2 cuotas.',
    partTooSmall: 'Cada cuota debe ser mayor que 0.',
    partsDiffer: 'Las cuotas suman {{sum}}, pero la factura es de {{amount}}.',
  },
  questions: {
    undone: 'Cambio deshecho.',
    scope: {
      title: '¿Cambiar también las siguientes?',
      message: 'Se cambia «{{title}}», con vencimiento el {{day}}. Las facturas anteriores no cambian.',
      this: 'Solo esta factura',
      later: 'Esta y las siguientes',
    },
    currency: {
      title: '¿Cambiar la moneda a {{currency}}?',
      message: 'No se convierte nada: lo ya pagado, {{before}}, contará como {{after}}.',
      confirm: 'Cambiar moneda',
    },
    removal: {
      title: '¿Quitar lo que viene después?',
      bills_one: 'Se quitará {{count}} factura posterior.',
      bills_other: 'Se quitarán {{count}} facturas posteriores.',
      payments_one: 'También se quitará {{count}} pago automático.',
      payments_other: 'También se quitarán {{count}} pagos automáticos.',
      skips_one: 'Se olvidará {{count}} fecha omitida.',
      skips_other: 'Se olvidarán {{count}} fechas omitidas.',
      confirm: 'Quitar',
    },
    passed: {
      title_one: 'Ya ha pasado {{count}} vencimiento más',
      title_other: 'Ya han pasado {{count}} vencimientos más',
      message_one: 'Es de {{total}}. El próximo vencimiento es el {{day}}.',
      message_other: 'Suman {{total}}. El próximo vencimiento es el {{day}}.',
      first: 'La primera factura, del {{day}}, también se debe o pasa a esa fecha.',
      owed: 'Aún lo debo',
      next: 'Empezar por el próximo',
      ended: 'Ya terminó',
    },
    alreadyPaid: {
      title: '¿Ya se cobró?',
      message_one: '{{count}} pago de {{total}} vencía antes de hoy.',
      message_other: '{{count}} pagos, {{total}} en total, vencían antes de hoy.',
      yes: 'Sí, está pagado',
      no: 'No, está vencido',
    },
    surplus: {
      title: '¿Registrar un pago de más?',
      message: 'Son {{amount}} más de lo que queda por pagar. Como pago de más, el saldo pendiente quedará en 0.',
      split: 'Si lo aplicas a las siguientes facturas, se registra así:',
      share: '{{amount}} para el {{day}}',
      overpay: 'Registrar pago de más',
      later: 'Aplicar a las siguientes',
    },
  },
};
