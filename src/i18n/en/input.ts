export const input = {
  input: {
    oneOf: 'Expected one of: {{values}}.',
    invalid: 'This value is missing or not valid.',
    amountMissing: 'Enter an amount.',
    amountUnreadable: 'Enter the amount in figures, such as 84.20.',
    amountNotPositive: 'The amount must be greater than 0.',
    amountDecimals: 'Use at most 2 decimal places.',
    amountTooLarge: 'The amount must be less than 10,000,000.',
    amountAmbiguous:
      '“{{typed}}” could be thousands or three decimal places. Write {{whole}}, or use at most 2 decimal places.',
    minAboveMax: 'The minimum is above the maximum.',
    titleMissing: 'Enter a title.',
    categoryMissing: 'Enter a category name.',
    idMissing: 'The id is empty.',
    tooLong: 'Use at most {{limit, number}} characters.',
    currencyUnknown: 'Choose a currency by its three-letter code.',
    dateInvalid: 'Enter a real date between 1900 and 2199.',
    dateInFuture: 'A payment date can be at most 1 day in the future.',
    instantInvalid: 'Expected a date and time.',
    offsetsMissing: 'Choose at least one day, or turn reminders off.',
    recurrenceUnknown: '“{{typed}}” is not supported. Use none, monthly or yearly.',
  },
} as const;
