import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { App } from '../../mobile/src/App';
import { ControlPanel } from './ControlPanel';
import { createPreview } from './create-preview';
import { loadSystemFont } from './load-system-font';
import { PhoneScreen } from './PhoneScreen';
import { parsePreviewOptions } from './preview-options';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  const preview = await createPreview(options);
  const isFramed = options.frame !== 'none';
  window.preview = preview;
  await loadSystemFont();

  registerRootComponent(() => (
    <div className={isFramed ? 'stage framed' : 'stage'}>
      <PhoneScreen>
        <App services={preview.services} session={preview.session} />
      </PhoneScreen>
      {isFramed && <ControlPanel preview={preview} />}
    </div>
  ));
}

void startPreview();
