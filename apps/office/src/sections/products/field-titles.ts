const FIELD_TITLES: Record<string, string> = {
  title: 'название',
  brand: 'бренд',
  description: 'описание',
  categoryId: 'категория',
  ageMinMonths: 'возраст',
  ageMaxMonths: 'возраст',
  photos: 'фото',
  hidden: 'видимость',
  variants: 'варианты',
  sku: 'артикул',
  attributes: 'свойства',
  price: 'цена',
  oldPrice: 'старая цена',
};

/** A product's fields in words: «название, возраст». */
export function nameFields(fields: string[]): string {
  return [...new Set(fields.flatMap((field) => FIELD_TITLES[field] ?? []))].join(', ');
}
