import {formatFullDate} from '@helpers/dateFormats';
import type {DetailField} from '../types';

export function formatDetail(field: DetailField, value: string): string {
  return field === 'siteName' ? value : formatFullDate(value);
}
