import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Category, Settings } from '../domain/records';
import { loadCategories, loadSettings } from '../services/settings';
import { useRecords } from './queries';

export function useSettings(): UseQueryResult<Settings> {
  return useRecords(['settings'], loadSettings);
}

export function useCategories(): UseQueryResult<Category[]> {
  return useRecords(['categories'], loadCategories);
}

export type CategoriesById = ReadonlyMap<string, Category>;

/** Undefined until they have loaded. */
export function useCategoriesById(): CategoriesById | undefined {
  const { data, error } = useCategories();
  if (error) throw error;
  return useMemo(() => data && new Map(data.map((category) => [category.id, category])), [data]);
}
