import { z } from 'zod';
import { LIMITS } from '../limits';
import { ownerText } from './fields';

export const categoryFieldsSchema = z.object({
  name: ownerText('the name', LIMITS.categoryName).min(1, 'Enter a name.'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Use a color such as #4BAE8A.'),
});

export type CategoryFields = z.output<typeof categoryFieldsSchema>;

export interface Category extends CategoryFields {
  id: string;
  sortOrder: number;
}
