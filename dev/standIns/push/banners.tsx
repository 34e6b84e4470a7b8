import { colors, radius, space, withAlpha } from '@bahane/app/src/ui/design/tokens';
import { once } from 'es-toolkit';
import type { CSSProperties } from 'react';
import { createRoot } from 'react-dom/client';
import type { ReceivedPush } from './sentPushes';

const BANNERS_SHOWN = 3;

type Banner = ReceivedPush & { onTap: () => void };
let banners: Banner[] = [];

const root = once(() => createRoot(document.body.appendChild(document.createElement('div'))));

/** Draws a push over the app as a phone would. It stays until it is tapped or dismissed. */
export const showBanner = (banner: Banner) => draw([banner, ...banners].slice(0, BANNERS_SHOWN));

export const dismissBanners = (which: (banner: Banner) => boolean) =>
  draw(banners.filter((banner) => !which(banner)));

function draw(next: Banner[]) {
  banners = next;
  root().render(
    <section aria-label="Phone notifications" style={styles.stack}>
      {banners.map((banner) => (
        <PushBanner key={banner.id} {...banner} />
      ))}
    </section>,
  );
}

function PushBanner({ id, title, body, onTap }: Banner) {
  const dismiss = () => dismissBanners((banner) => banner.id === id);
  const tap = () => {
    dismiss();
    onTap();
  };
  return (
    <div style={styles.banner}>
      <button style={{ ...styles.button, flex: 1 }} onClick={tap}>
        <small style={styles.line}>Bahane</small>
        <strong style={styles.line}>{title}</strong>
        {body}
      </button>
      <button aria-label="Dismiss" style={styles.button} onClick={dismiss}>
        ✕
      </button>
    </div>
  );
}

const styles = {
  stack: {
    position: 'fixed',
    inset: `${space.xs}px ${space.xs}px auto`,
    display: 'grid',
    gap: space.xs,
  },
  banner: {
    display: 'flex',
    borderRadius: radius.lg,
    background: colors.white,
    boxShadow: `0 8px 24px ${withAlpha(colors.backdrop, 0.5)}`,
  },
  button: {
    padding: `${space.sm}px ${space.md}px`,
    border: 0,
    background: 'none',
    color: colors.ink,
    font: '14px/19px system-ui, sans-serif',
    textAlign: 'left',
    overflowWrap: 'anywhere',
    cursor: 'pointer',
  },
  line: { display: 'block' },
} satisfies Record<string, CSSProperties>;
