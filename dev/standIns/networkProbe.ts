const PROBE = 'www.google.com/images/cleardot.gif';
const BROKEN_IMAGE = 'data:,';

// When its backend fails, Firestore's web client loads an image from Google to see whether the
// internet is there. Development stays on loopback, so that image fails without a request.
const source = Object.getOwnPropertyDescriptor(HTMLImageElement.prototype, 'src');
Object.defineProperty(HTMLImageElement.prototype, 'src', {
  set(this: HTMLImageElement, address: unknown) {
    source?.set?.call(this, String(address).includes(PROBE) ? BROKEN_IMAGE : address);
  },
});

export {};
