import type { Venue } from '@bahane/domain';
import { Button, Row } from '../design';
import { useDirections } from '../places';

export function VenueActions({ venue }: { venue: Venue }) {
  return (
    <Row gap="xs">
      <Button {...useDirections(venue.position)} flex />
    </Row>
  );
}
