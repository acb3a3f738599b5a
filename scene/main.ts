import { WebGLRenderer } from 'three';

import type { SceneCommand, SceneEvent } from '../src/domain/scene/messages';
import { Viewer } from './viewer';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

function sendEvent(event: SceneEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function startScene(): void {
  const canvas = document.body.appendChild(document.createElement('canvas'));
  const context = canvas.getContext('webgl2', { antialias: true, alpha: false });
  if (!context) return sendEvent({ type: 'failed', failure: 'noWebGl' });

  const renderer = new WebGLRenderer({ canvas, context });
  renderer.debug.onShaderError = (gl, program, _vertexShader, fragmentShader) => {
    throw new Error(`${gl.getProgramInfoLog(program)} ${gl.getShaderInfoLog(fragmentShader)}`);
  };
  const viewer = new Viewer(renderer, sendEvent);
  canvas.addEventListener('webglcontextlost', () =>
    sendEvent({ type: 'failed', failure: 'contextLost' }),
  );
  window.addEventListener('resize', () => viewer.resize());
  // Android dispatches messages on document and iOS on window; the capture phase receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => viewer.execute(JSON.parse(event.data) as SceneCommand),
    { capture: true },
  );
  sendEvent({ type: 'ready' });
}

window.addEventListener('error', () => sendEvent({ type: 'failed', failure: 'error' }));
startScene();
