export { BarcodeHintNotice } from './BarcodeHintNotice';
export { BrandFormFields, useBrandForm } from './brand/brandForm';
export { CoffeeRow } from './rows';
export { CoffeeFormFields } from './suggest/CoffeeFormFields';
export { BLANK_COFFEE, useCoffeeForm } from './suggest/useCoffeeForm';
export { useBrandSearch } from './useBrandSearch';
