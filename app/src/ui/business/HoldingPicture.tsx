import type { HoldingKind } from '@bahane/domain';
import { BrandThumb } from '../catalogue';
import { VenueThumb } from '../spots';

interface HoldingPictureProps {
  kind: HoldingKind;
  name: string;
  size: number;
}

export function HoldingPicture({ kind, ...picture }: HoldingPictureProps) {
  return kind === 'venue' ? <VenueThumb {...picture} /> : <BrandThumb {...picture} />;
}
