/** A rectangle on the screen, with rounded corners. */
export interface Shape {
  left: number;
  top: number;
  right: number;
  bottom: number;
  radius: number;
}

/** Allows for rounding in layout. */
export const tolerance = 0.5;

export const widthOf = ({ left, right }: Shape) => right - left;
export const heightOf = ({ top, bottom }: Shape) => bottom - top;

/** How much an element is shrunk by transforms. */
export const scaleOf = (element: HTMLElement) => element.getBoundingClientRect().height / Number.parseFloat(getComputedStyle(element).height);

export function shapeOf(element: HTMLElement): Shape {
  const { left, top, right, bottom, width, height } = element.getBoundingClientRect();
  const corner = getComputedStyle(element).borderTopLeftRadius;
  const radius = Number.parseFloat(corner) * (corner.endsWith('%') ? width / 100 : scaleOf(element));
  return { left, top, right, bottom, radius: Math.min(radius || 0, width / 2, height / 2) };
}

export function theCircle(): Shape {
  return { left: 0, top: 0, right: innerWidth, bottom: innerHeight, radius: innerWidth / 2 };
}

/** How far `inner` reaches out of `outer`; 0 or less when it lies inside. */
export function overhang(inner: Shape, outer: Shape): number {
  const beyond = (value: number, low: number, high: number) => Math.max(low + outer.radius - value, value - high + outer.radius);
  const xs = [inner.left + inner.radius, inner.right - inner.radius].map((x) => beyond(x, outer.left, outer.right));
  const ys = [inner.top + inner.radius, inner.bottom - inner.radius].map((y) => beyond(y, outer.top, outer.bottom));
  const [x, y] = [Math.max(...xs), Math.max(...ys)];
  return (x > 0 && y > 0 ? Math.hypot(x, y) : Math.max(x, y)) + inner.radius - outer.radius;
}

export const liesInside = (inner: Shape, outer: Shape) => overhang(inner, outer) <= tolerance;
