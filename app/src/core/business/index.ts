export { businessApi } from './endpoints';
export { ownBrands, ownClaims, ownVenues } from './live';
