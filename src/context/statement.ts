import type { UseQueryResult } from '@tanstack/react-query';
import { loadStatementRecords, type StatementRecords, type StatementSubject } from '../services/statementRecords';
import { useRecords } from './queries';

export function useStatementRecords(subject: StatementSubject): UseQueryResult<StatementRecords> {
  return useRecords(['statement', subject], (ports, today) => loadStatementRecords(ports, subject, today));
}
