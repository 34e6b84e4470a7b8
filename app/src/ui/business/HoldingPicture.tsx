import type { HoldingKind } from '@bahane/domain';
import { Avatar } from '../design';
import { VenueThumb } from '../spots';

interface HoldingPictureProps {
  kind: HoldingKind;
  name: string;
  size: number;
}

export function HoldingPicture({ kind, ...picture }: HoldingPictureProps) {
  return kind === 'venue' ? <VenueThumb {...picture} /> : <Avatar {...picture} />;
}
