import { type CSSProperties, type FC, useEffect, useRef } from 'react';
import { App } from '../App';
import { scriptedDevice } from '../services/DeviceService/standIn';
import { speechScreen } from '../services/DictationService/standIn';
import { keyboardScreen } from '../services/TextInputService/standIn';
import { treatMouseAsFinger } from './mouse';
import { SystemScreen } from './SystemScreen';

/** The watch's screen: the real app, and over it the stand-ins for the system's own screens. */
export const Glass: FC = () => {
  const { width, height, fontScale } = scriptedDevice.useDisplay();
  const glass = useRef<HTMLElement>(null);
  useEffect(() => treatMouseAsFinger(glass.current!), []);
  const size = { width, height, '--font-scale': fontScale } as CSSProperties;
  return (
    <main ref={glass} className='glass' style={size} aria-label='Watch screen'>
      <App />
      <SystemScreen screen={keyboardScreen} name='system-input' />
      <SystemScreen screen={speechScreen} name='system-voice' />
    </main>
  );
};
