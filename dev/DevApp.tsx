import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import type { Saved } from '@/types/study';

import { Root } from '../app/Root';
import { useControls } from './controls';
import { DevPanel } from './DevPanel';
import { reinstall } from './reinstall';
import { standIns } from './stand-ins';

const controlsLoaded = Promise.resolve(useControls.persist.rehydrate());

/** The app on stand-ins. The ` key, or a long press at the middle of the left edge, opens the panel. */
export function DevApp(): ReactNode {
  const [running, setRunning] = useState(false);
  const [panelOpen, setPanelOpen] = useState(false);
  useEffect(() => void controlsLoaded.then(() => setRunning(true)), []);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key }: KeyboardEvent): void => setPanelOpen((open) => open || key === '`');
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);

  async function restartWith(saved?: Saved): Promise<void> {
    setPanelOpen(false);
    setRunning(false);
    // Lets the app unmount before its storage is taken away.
    await new Promise((resolve) => setTimeout(resolve));
    await reinstall(saved);
    setRunning(true);
  }

  return (
    <View style={styles.fill}>
      {running && <Root services={standIns} />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => setPanelOpen(true)}
        style={styles.latch}
      />
      {panelOpen && (
        <DevPanel
          onReinstall={(saved) => void restartWith(saved)}
          onClose={() => setPanelOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  latch: { position: 'absolute', left: 0, top: '45%', width: 14, height: '10%' },
});
