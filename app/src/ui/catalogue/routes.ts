import type { ShelfView } from '../../core/catalogue';
import type { ContextRoutes } from '../runtime';
import { BrandScreen } from './brand/BrandScreen';
import { CoffeeScreen } from './coffee/CoffeeScreen';
import { OriginScreen } from './origins/OriginScreen';
import { OriginsScreen } from './origins/OriginsScreen';
import { ScannerScreen } from './scanner/ScannerScreen';
import { ResolvedScansToast } from './shelf/ResolvedScansToast';
import { ShelfScreen } from './shelf/ShelfScreen';
import { SuggestCoffeeScreen } from './suggest/SuggestCoffeeScreen';

declare module '../runtime/routes' {
  interface Routes {
    Scanner: undefined;
    Coffee: { coffeeId: string };
    Brand: { brandId: string };
    SuggestCoffee: { gtin: string };
    Shelf: { view?: ShelfView | 'suggestions' } | undefined;
    Origins: undefined;
    Origin: { originId: string };
  }
}

export const catalogueRoutes: ContextRoutes = {
  screens: {
    Scanner: { component: ScannerScreen, path: 'scan' },
    Coffee: { component: CoffeeScreen, path: 'coffees/:coffeeId' },
    Brand: { component: BrandScreen, path: 'brands/:brandId' },
    SuggestCoffee: { component: SuggestCoffeeScreen, path: 'suggest/:gtin' },
    Shelf: { component: ShelfScreen, path: 'shelf' },
    Origins: { component: OriginsScreen, path: 'origins' },
    Origin: { component: OriginScreen, path: 'origins/:originId' },
  },
  watchers: [ResolvedScansToast],
};
