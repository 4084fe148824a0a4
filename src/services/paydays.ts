import { listPaydays, paydayOfferAnswered, putPaydays, removePayday } from '../data/paydays';
import type { Payday } from '../domain/records';
import { change, transact, type Ports } from './ports';

export function loadPaydays(ports: Ports): Promise<Payday[]> {
  return ports.db.read(listPaydays);
}

export function savePayday(ports: Ports, payday: Payday): Promise<void> {
  return change(ports, async (sql) => {
    await putPaydays(sql, [payday]);
    await paydayOfferAnswered.write(sql, true);
  });
}

export function deletePayday(ports: Ports, id: string): Promise<void> {
  return change(ports, async (sql) => {
    await removePayday(sql, id);
    await paydayOfferAnswered.write(sql, true);
  });
}

export function dismissPaydayOffer(ports: Ports): Promise<void> {
  return transact(ports, (sql) => paydayOfferAnswered.write(sql, true));
}
