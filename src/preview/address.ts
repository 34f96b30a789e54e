import { deviceStandIn } from '../services/DeviceService/standIn';
import type { Display } from '../services/DeviceService/types';

const framedSize = 227;

export function changeDisplay(change: Partial<Omit<Display, 'textZoom'>>): void {
  deviceStandIn.setState(({ display }) => ({ display: { ...display, ...change, textZoom: change.fontScale ?? display.fontScale } }));
}

export function applyAddress(parameters: URLSearchParams): { bare: boolean } {
  const bare = parameters.get('bare') === '1';
  const square = parameters.get('shape') === 'square';
  const fontScale = Number(parameters.get('fontScale'));
  changeDisplay({ width: framedSize, height: framedSize, round: !square, fontScale: fontScale > 0 ? fontScale : 1 });
  deviceStandIn.setState({ language: parameters.get('locale') ?? 'en-US', launchRequest: parameters.get('launch') });

  function fillViewport(): void {
    changeDisplay({ width: innerWidth, height: innerHeight, round: !square && innerWidth === innerHeight });
  }
  if (bare) {
    fillViewport();
    addEventListener('resize', fillViewport);
  }
  return { bare };
}
