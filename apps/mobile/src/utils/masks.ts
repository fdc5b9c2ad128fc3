/** Turns what is typed into what a field shows. */
export type Mask = (typed: string) => string;

const digitsOf = (typed: string): string => typed.replace(/\D/g, '');

/** Lays digits over a pattern of `#`, stopping after the last digit so that backspace always removes one. */
function layOver(pattern: string, digits: string): string {
  let next = 0;
  return pattern.replace(/#/g, () => digits[next++] ?? '#').replace(/\D*$/, '');
}

/** The ten digits after +7. A typed or pasted 8 or +7 is dropped, since no mobile number starts with either. */
export const phoneMask: Mask = (typed) => layOver('### ###-##-##', digitsOf(typed).replace(/^[78]/, ''));

export const digitsMask: Mask = digitsOf;

/** Whole roubles. A pasted «1 500,00 ₽» must not become 150000. */
export const roublesMask: Mask = (typed) => digitsOf(typed.replace(/[.,]\d{1,2}\D*$/, '')).slice(0, 7);

/** `ДД.ММ.ГГГГ`. It also takes `5.3.2026` and a pasted `2026-03-05`. */
export const dateMask: Mask = (typed) => {
  const dayFirst = typed.trim().replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');
  return layOver('##.##.####', digitsOf(dayFirst.replace(/\b(\d)(?=[.,/-])/g, '0$1')));
};

/** A masked date as `YYYY-MM-DD`. */
export function unmaskDate(shown: string): string {
  return shown.split('.').reverse().join('-');
}
