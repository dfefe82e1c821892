import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const REPORT = { problems: [], questions: [], figureIds: [], formulaCount: 0 };

/** `loads` counts the pages started. A `stuck` page draws nothing, and a `fault` is thrown. */
export const pages = { loads: 0, stuck: false, fault: undefined, sources: [] as string[] };

/** Answers the app as the markup page does. */
export function WebView({ ref, onMessage, ...props }) {
  const say = (message: object) =>
    setTimeout(() => onMessage?.({ nativeEvent: { data: JSON.stringify(message) } }));

  const load = useEffectEvent(() => {
    pages.loads += 1;
    say({ type: 'ready' });
  });
  useEffect(() => load(), []);

  useImperativeHandle(ref, () => ({
    postMessage(json: string) {
      const { type, revision, content } = JSON.parse(json);
      if (type !== 'show' || pages.stuck) return;
      pages.sources = content.blocks.map(({ source }) => source);
      const reports = Object.fromEntries(content.blocks.map(({ key }) => [key, REPORT]));
      say({ type: 'drawn', revision, height: 300, reports });
    },
  }));

  if (pages.fault) throw pages.fault;
  return <View {...props} onMessage={onMessage} testID="web-view" />;
}
