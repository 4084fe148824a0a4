import dayjs from 'dayjs';
import { afterEach, expect, it } from 'vitest';
import { enterZone, ZONES } from '../../../test/support/home';
import { addDays } from './days';
import { clockReading, keepTimeIn, momentOf } from './zone';

afterEach(() => keepTimeIn(null));

const READINGS = Array.from({ length: 365 }, (_, day) => addDays('2027-01-01', day)).flatMap((day) =>
  ['00:00', '01:30', '02:30', '09:00', '23:59'].map((time) => `${day}T${time}`),
);

it.each([...ZONES, 'Australia/Lord_Howe', 'America/Santiago'])(
  'keeps the time of %s, also where Date does not',
  (zone) => {
    enterZone(zone);
    const moments = READINGS.map((reading) => new Date(reading));
    const expected = [moments, moments.map((moment) => dayjs(moment).format('YYYY-MM-DDTHH:mm'))];
    expect([READINGS.map(momentOf), moments.map(clockReading)]).toEqual(expected);

    enterZone('Asia/Tokyo');
    keepTimeIn(zone);
    expect([READINGS.map(momentOf), moments.map(clockReading)]).toEqual(expected);
  },
);
