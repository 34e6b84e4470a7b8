import { Bone, size, Skeleton, Stack } from '../../design';

const BUBBLES = [
  ['55%', 'flex-start'],
  ['40%', 'flex-end'],
  ['70%', 'flex-end'],
  ['45%', 'flex-start'],
] as const;

export function ThreadSkeleton() {
  return (
    <Skeleton>
      {BUBBLES.map(([width, side]) => (
        <Stack key={width} align={side}>
          <Bone width={width} height={size.target} />
        </Stack>
      ))}
    </Skeleton>
  );
}
