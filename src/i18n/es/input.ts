import type { input as english } from '../en/input';
import type { Translation } from '../messages';

export const input: Translation<typeof english> = {
  input: {
    oneOf: 'Valores permitidos: {{values}}.',
    invalid: 'Este valor falta o no es válido.',
    amountMissing: 'Escribe un importe.',
    amountUnreadable: 'Escribe el importe en cifras, como 84,20 o 84.20.',
    amountNotPositive: 'El importe debe ser mayor que 0.',
    amountDecimals: 'Usa 2 decimales como máximo.',
    amountTooLarge: 'El importe debe ser inferior a 10 millones.',
    amountAmbiguous:
      '«{{typed}}» puede indicar miles o tres decimales. Escribe {{whole}} o usa 2 decimales como máximo.',
    amountCurrency: 'Este importe debe estar en {{currency}}, no en «{{sign}}». No se convierte nada.',
    wholeNumber: 'Escribe un número entero entre {{least, number}} y {{most, number}}.',
    minAboveMax: 'El mínimo es mayor que el máximo.',
    titleMissing: 'Escribe un título.',
    categoryMissing: 'Escribe el nombre de la categoría.',
    idMissing: 'El id está vacío.',
    tooLong: 'Usa {{limit, number}} caracteres como máximo.',
    currencyUnknown: 'Elige una moneda por su código de tres letras.',
    dateInvalid: 'Escribe una fecha válida entre 1900 y 2199.',
    dateInFuture: 'La fecha de pago puede ser mañana como muy tarde.',
    instantInvalid: 'Debe ser una fecha con hora.',
    offsetsMissing: 'Elige al menos un día o desactiva los avisos.',
  },
};
