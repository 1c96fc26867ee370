import { create } from 'zustand';
import type { ListFilter } from '../db/list';

export const NO_FILTER: ListFilter = { search: '', type: null, category: null };

export const useListFilter = create<ListFilter>(() => NO_FILTER);

export const setListFilter = (changes: Partial<ListFilter>): void =>
  useListFilter.setState(changes);
