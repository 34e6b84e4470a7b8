export { BarcodeHintNotice } from './BarcodeHintNotice';
export { CoffeeFormFields } from './suggest/CoffeeFormFields';
export { useCoffeeForm } from './suggest/useCoffeeForm';
export { useBrandSearch } from './useBrandSearch';
