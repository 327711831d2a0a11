import {removeSeparators} from '@potli/common';

// A number pad has no slash or space, so these insert them. Text that already
// has its own separators is left as it was typed or pasted.

export function maskDate(text: string): string {
  return text
    .replace(/^(\d{2})(\d+)(?=\/|$)/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

export function maskExpiry(text: string): string {
  return text.replace(/^([2-9])$/, '0$1').replace(/^(\d{2})(\d+)$/, '$1/$2');
}

export function formatCardNumber(text: string): string {
  return removeSeparators(text).replace(/(\d{4})(?=\d)/g, '$1 ');
}
