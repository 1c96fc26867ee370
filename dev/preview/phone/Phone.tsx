import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Panel } from '../panel/Panel';
import { Banners } from './Banners';
import './frame.css';
import { StatusBar } from './StatusBar';

/** The narrowest window that holds the frame and the panel side by side. */
const FRAMED_WIDTH = 820;
const FRAME_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** All that surrounds the app. The app keeps its place in the tree when the window is resized. */
export function Phone({ children }: { children: ReactNode }) {
  const framed = useWindowDimensions().width >= FRAMED_WIDTH;
  return (
    <SafeAreaInsetsContext value={framed ? FRAME_INSETS : NO_INSETS}>
      {children}
      {createPortal(
        <>
          <section className={framed ? 'screen-layer frame' : 'screen-layer'}>
            {framed && <StatusBar />}
            <Banners />
          </section>
          {framed && <Panel />}
        </>,
        document.body,
      )}
    </SafeAreaInsetsContext>
  );
}
