import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const STATISTICS = { drawCallCount: 0, triangleCount: 0 };

/**
 * Returns a scene view that records its commands and answers as the real scene does.
 * `fireEvent(screen.getByTestId('scene-view'), 'sceneEvent', event)` sends any other event.
 */
export function createTestSceneView() {
  const commands = [];
  function SceneView({ ref, onEvent }) {
    useImperativeHandle(ref, () => ({
      sendCommand(command) {
        commands.push(command);
        if (command.type === 'showSite') onEvent({ type: 'siteShown', statistics: STATISTICS });
      },
    }));
    const sendReady = useEffectEvent(() => onEvent({ type: 'ready' }));
    useEffect(() => sendReady(), []);
    return <View testID="scene-view" onSceneEvent={onEvent} />;
  }
  const findLastCommand = (type) => commands.findLast((command) => command.type === type);
  return {
    SceneView,
    commands,
    getSettings: () => findLastCommand('applySettings')?.settings,
    getSite: () => findLastCommand('showSite')?.site,
  };
}

export const TestSceneView = createTestSceneView().SceneView;
