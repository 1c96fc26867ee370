import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useOverlays } from './overlays';
import { ProgressView } from './ProgressView';
import { SheetView } from './SheetView';
import { ToastView } from './ToastView';

interface Props {
  /** Whether the screen has a tab bar or a footer, which a toast must not cover. */
  hasBottomBar: boolean;
  children: ReactNode;
}

function Overlays({ hasBottomBar }: Pick<Props, 'hasBottomBar'>) {
  const { sheet, progress, toast, areTapsBlocked } = useOverlays();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.fill, styles.layer]}>
        {sheet && <SheetView key={sheet.id} sheet={sheet} />}
        {progress && <ProgressView progress={progress} />}
        {toast && <ToastView toast={toast} hasBottomBar={hasBottomBar} />}
        {areTapsBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Wraps each screen of the stack. The focused one shows the overlays. */
export function OverlayHost({ hasBottomBar, children }: Props) {
  const isFocused = useIsFocused();
  const isCovered = useOverlays(
    ({ sheet, progress }) => sheet?.isOpen === true || progress !== null,
  );
  return (
    <View style={styles.host}>
      {/* Kept as a native view, or hiding it from VoiceOver would move all that it holds. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        {children}
      </View>
      {isFocused && <Overlays hasBottomBar={hasBottomBar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  layer: { pointerEvents: 'box-none' },
});
