import './preview.css';
import type { FC } from 'react';
import { scriptedDevice } from '../services/DeviceService/standIn';
import { shortNameOf } from '../services/DictationService/languages';
import { applyAddress } from './address';
import { Glass } from './Glass';
import { Studio } from './Studio';
import { loadTypeface } from './typeface';
import { watchControls } from './watchControls';

/** Readies the stand-ins from the address, and returns the page to draw. */
export function setUpPreview(): FC {
  window.watch = watchControls;
  loadTypeface();
  // The browser loads its language names on first use, while Android has them at hand.
  setTimeout(() => shortNameOf(scriptedDevice.language()));
  return applyAddress(new URLSearchParams(location.search)).bare ? Glass : Studio;
}
