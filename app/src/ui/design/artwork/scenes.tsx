import { Circle, Path, Rect } from 'react-native-svg';
import { art, colors, noteColors } from '../tokens';
import { At, Bean, Cup, Saucer, Sparkle, Steam } from './shapes';

const { fruity, floral, bold } = noteColors;

/** Each is drawn on 200 × 150 and stands on the line y = 128. */
export const scenes = {
  people: (
    <>
      <Steam x={66} y={64} />
      <Saucer x={66} y={120} scale={0.82} />
      <Cup x={66} y={119} scale={0.92} color={fruity} mirrored />
      <Path
        d="M108 82c0 24 7 37 16 42h22c9-5 16-18 16-42zM161 91c20-4 18 22-6 23"
        stroke={art.latte}
        strokeDasharray={[5, 7]}
      />
      <Path d="M135 94v16M127 102h16" stroke={art.sun} />
    </>
  ),
  chats: (
    <>
      <Path d="M50 22h46a14 14 0 0 1 0 36H84l-2 12-12-12H50a14 14 0 0 1 0-36z" fill={art.paper} />
      <Path d="M58 40h.1M73 40h.1M88 40h.1" strokeWidth={7} />
      <Path d="M126 42h28a12 12 0 0 1 0 28h-16l-11 9-1-9a12 12 0 0 1 0-28z" fill={floral} />
      <Path d="M128 56h24" />
      <Cup x={96} y={128} scale={0.86} color={colors.accent} />
    </>
  ),
  invites: (
    <At x={100} y={92} tilt={-5}>
      <Path d="M-50-24 0-60l50 36v56H-50z" fill={art.clay} />
      <Rect x={-36} y={-62} width={72} height={76} rx={6} fill={art.paper} />
      <Steam x={0} y={-42} scale={0.45} color={art.line} />
      <Cup x={0} y={-13} scale={0.52} color={floral} />
      <Path d="M-50-24 0 8l50-32v52a6 6 0 0 1-6 6h-88a6 6 0 0 1-6-6z" fill={fruity} />
      <Path d="M-48 31-13 0M48 31 13 0" />
    </At>
  ),
  events: (
    <>
      <Rect x={44} y={34} width={92} height={90} rx={10} fill={art.paper} />
      <Path d="M44 58V44a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v14z" fill={colors.accent} />
      <Path d="M68 26v16M112 26v16" stroke={art.latte} strokeWidth={6} />
      <Path
        d="M62 74h4M88 74h4M114 74h4M62 91h4M62 108h4M88 108h4"
        stroke={art.latte}
        strokeWidth={7}
      />
      <Bean x={90} y={91} scale={0.66} tilt={30} />
      <Cup x={138} y={128} scale={0.74} color={colors.success} />
    </>
  ),
  search: (
    <>
      <Bean x={50} y={119} scale={0.75} tilt={70} />
      <Path d="m114 100 11-11 30 28a7.8 7.8 0 0 1-11 11z" fill={colors.accent} />
      <Circle cx={92} cy={68} r={42} fill={art.paper} />
      <Circle cx={92} cy={68} r={32} fill={art.sky} />
      <Bean x={93} y={69} scale={1.25} tilt={30} />
      <Path d="M69 62a24 24 0 0 1 11-15" stroke={art.paper} />
    </>
  ),
  shelf: (
    <>
      <Path d="M50 46h42l5 72H45z" fill={art.paper} />
      <Rect x={48} y={36} width={46} height={11} rx={2} fill={art.latte} />
      <Rect x={56} y={64} width={30} height={38} rx={5} fill={fruity} />
      <Bean x={71} y={83} scale={0.66} tilt={25} />
      <Path d="m108 112 4-58h38l4 58" stroke={art.latte} strokeDasharray={[5, 7]} />
      <Path d="M131 78v16M123 86h16" stroke={art.sun} />
      <Rect x={28} y={118} width={144} height={11} rx={4} fill={art.caramel} />
    </>
  ),
  offline: (
    <>
      <Path d="M72 66a16 16 0 0 1 0-32 27 27 0 0 1 51-4 18 18 0 0 1 6 36z" fill={bold} />
      <Path d="m91 36 18 18M109 36 91 54" strokeWidth={4} />
      <Saucer x={100} y={121} scale={0.82} />
      <Cup x={100} y={120} scale={0.82} />
    </>
  ),
  error: (
    <>
      <Path d="M92 119c18-9 32-2 48-4s34 2 32 8-20 4-32 7-58 3-48-11z" fill={art.caramel} />
      <Cup x={62} y={102} tilt={84} color={fruity} mirrored empty />
      <Path d="M104 92c5 8 3 20 14 25l-14 6c-3-8-3-20 0-31z" fill={art.caramel} stroke="none" />
      <Path
        d="M136 82c-8 11-6 17 0 17s8-6 0-17zM154 94c-6 8-4 12 0 12s6-4 0-12z"
        fill={art.crema}
      />
      <Path d="m112 56 6-12M126 65l12-7M96 52l-1-12" stroke={art.sun} />
    </>
  ),
  done: (
    <>
      <Steam x={90} y={56} />
      <Saucer x={94} y={119} scale={1.1} />
      <Cup x={94} y={118} scale={1.1} />
      <Circle cx={136} cy={54} r={20} fill={colors.success} />
      <Path d="m127 54 7 7 12-13" strokeWidth={4} />
    </>
  ),
  paused: (
    <>
      <Path d="M112 18a24 24 0 1 0 24 34 20 20 0 0 1-24-34z" fill={art.sun} />
      <Sparkle x={68} y={52} color={floral} />
      <Saucer x={96} y={121} scale={0.86} />
      <Cup x={96} y={120} scale={0.86} color={floral} empty />
    </>
  ),
  location: (
    <>
      <Path d="m50 92 32-6 36 6 32-6 16 38-44 6-42-6-46 6z" fill={art.paper} />
      <Path d="m82 86 36 6 4 38-42-6z" fill={art.sky} />
      <Path
        d="M100 110C82 90 68 72 68 52a32 32 0 0 1 64 0c0 20-14 38-32 58z"
        fill={colors.accent}
      />
      <Circle cx={100} cy={52} r={19} fill={art.paper} />
      <Bean x={100} y={52} scale={0.78} tilt={30} />
    </>
  ),
  camera: (
    <>
      <Path d="m76 54 8-16h32l8 16z" fill={art.latte} />
      <Rect x={44} y={52} width={112} height={76} rx={14} fill={art.paper} />
      <Path d="M44 76h112v30H44z" fill={colors.accent} />
      <Circle cx={100} cy={90} r={28} fill={art.paper} />
      <Circle cx={100} cy={90} r={19} fill={art.coffee} />
      <Path d="M100 100c-16-10-9-22 0-14 9-8 16 4 0 14z" fill={art.sun} stroke="none" />
      <Path d="M138 64h5" strokeWidth={5} />
    </>
  ),
};
