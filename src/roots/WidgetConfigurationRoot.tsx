import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BackPressContext, type AddBackPressHandler } from '@/components/overlays/backPress';
import { WidgetConfigurationScreen } from '@/screens/widgetConfiguration/WidgetConfigurationScreen';
import type { HomeFolders } from '@/services/HomeFolders';

import { RootProviders, type RootProps } from './RootProviders';

/** Sends the activity's back action to the newest handler. Without one, it cancels. */
function useBackPressStack(homeFolders: HomeFolders, widgetId: number): AddBackPressHandler {
  const handlersRef = useRef<(() => void)[]>([]);

  useEffect(() => {
    const subscription = homeFolders.addListener('configurationBackPressed', (event) => {
      if (event.widgetId !== widgetId) return;
      const handler = handlersRef.current.at(-1);
      if (handler) handler();
      else void homeFolders.cancelConfiguration(widgetId);
    });
    return () => subscription.remove();
  }, [homeFolders, widgetId]);

  return useCallback((handler) => {
    handlersRef.current.push(handler);
    return () => {
      handlersRef.current = handlersRef.current.filter((other) => other !== handler);
    };
  }, []);
}

export function WidgetConfigurationRoot({
  widgetId,
  ...rootProps
}: RootProps & { widgetId: number }): ReactElement {
  const addBackPressHandler = useBackPressStack(rootProps.services.homeFolders, widgetId);
  return (
    <BackPressContext value={addBackPressHandler}>
      <RootProviders {...rootProps}>
        <GestureHandlerRootView>
          <WidgetConfigurationScreen widgetId={widgetId} />
        </GestureHandlerRootView>
      </RootProviders>
    </BackPressContext>
  );
}
