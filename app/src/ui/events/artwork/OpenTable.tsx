import type { LiveSeats } from '@bahane/domain';
import { range } from 'es-toolkit/math/range';
import { Circle, Path, Rect } from 'react-native-svg';
import { art, At, Cup, noteColors, Saucer, Sparkle, Steam } from '../../design';

const CUP_COLORS = [art.paper, ...Object.values(noteColors)];
const TABLE = { y: 204, length: 348, widestSeat: 108 };
/** The room that a cup takes at its own size. */
const CUP_WIDTH = 88;

function FreeSeat() {
  return (
    <>
      <Path
        d="M-29-46c0 24 7 37 17 42h24c10-5 17-18 17-42z"
        fill={art.line}
        opacity={0.3}
        stroke="none"
      />
      <Path
        d="M-29-46c0 24 7 37 17 42h24c10-5 17-18 17-42zM29-37c19-4 18 22-6 23"
        stroke={art.paper}
        strokeDasharray={[5, 7]}
      />
      <Path d="M0-34v16M-8-26H8" stroke={art.sun} />
    </>
  );
}

/** A Coffee now, on 400 × 240: a steaming cup for each seat that is taken, an outline for the rest. */
export function OpenTable({ capacity, seatsTaken }: Pick<LiveSeats, 'capacity' | 'seatsTaken'>) {
  const seatWidth = Math.min(TABLE.widestSeat, TABLE.length / capacity);
  const scale = seatWidth / CUP_WIDTH;
  // From the middle, which is all that a card shows.
  const firstTaken = Math.floor((capacity - seatsTaken) / 2);
  const cupAt = (seat: number) => CUP_COLORS.slice(0, seatsTaken)[seat - firstTaken];
  return (
    <>
      <Path d="M178 100h44l178 104H0z" fill={art.sun} opacity={0.14} stroke="none" />
      <Path d="M184 100h32l92 104H92z" fill={art.sun} opacity={0.14} stroke="none" />
      <Circle cx={200} cy={100} r={9} fill={art.sun} />
      <Path d="M200 0v76m-28 24a28 24 0 0 1 56 0z" fill={art.amber} />
      <Sparkle x={96} y={104} />
      <Sparkle x={304} y={92} scale={0.8} />
      <Sparkle x={330} y={116} scale={0.5} />
      <Rect y={TABLE.y} width={400} height={36} fill={art.earth} stroke="none" />
      <Rect x={-4} y={TABLE.y} width={408} height={12} fill={art.caramel} />
      {range(capacity).map((seat) => (
        <At
          key={seat}
          x={200 + (seat - (capacity - 1) / 2) * seatWidth}
          y={TABLE.y - 8 * scale}
          scale={scale}
        >
          <Saucer x={0} y={0} scale={0.9} />
          {cupAt(seat) ? (
            <>
              <Cup x={0} y={0} color={cupAt(seat)} />
              <Steam x={0} y={-57} scale={0.8} color={art.paper} />
            </>
          ) : (
            <FreeSeat />
          )}
        </At>
      ))}
    </>
  );
}
