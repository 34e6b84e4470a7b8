export { BrandHero, CoffeeHero } from './artwork/heroes';
export { BrandThumb, CoffeeThumb, THUMBNAIL_SIZE } from './artwork/Thumbnail';
export { BarcodeHintNotice } from './BarcodeHintNotice';
export { BrandFormFields, useBrandForm } from './brand/brandForm';
export { FlavourChips } from './coffee/FlavourChips';
export { BrandRow, CoffeeRow } from './rows';
export { CoffeeFormFields } from './suggest/CoffeeFormFields';
export { BLANK_COFFEE, useCoffeeForm } from './suggest/useCoffeeForm';
export { useBrandSearch } from './useBrandSearch';
