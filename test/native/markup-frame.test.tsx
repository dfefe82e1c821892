import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MarkupView } from '@/components/domain/markup/MarkupView';
import { upcomingTexts } from '@/components/domain/markup/useUpcomingStatements';

const mockSent = [];

// The WebView is native code: this stands in for it, and the tests play the page's part.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { jsx } = jest.requireActual('react/jsx-runtime');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: (json) => mockSent.push(JSON.parse(json)) }));
    return jsx('WebView', { ...props, testID: 'web-view' });
  }
  return { WebView };
});
jest.mock('@/components/domain/markup/read-page', () => ({ readPage: async () => '<p>page</p>' }));
jest.mock('@/hooks/catalogue/useFigures', () => ({
  useFigures: (ids) => Object.fromEntries(ids.map((id) => [id, 'offline'])),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({ useNavigation: () => ({ addListener() {} }) }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

const REPORT = { problems: [], questions: [], figureIds: [], formulaCount: 1 };
const onRendered = jest.fn();

const view = (keys: string[], source = '$x$') => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <MarkupView
      label="Énoncé"
      blocks={keys.map((key) => ({ key, source, look: 'card' }))}
      onRendered={onRendered}
    />
  </SafeAreaInsetsContext>
);
const webViews = () => screen.getAllByTestId('web-view', { includeHiddenElements: true });
const lastSent = (type: string) => mockSent.findLast((message) => message.type === type);
const isWaiting = () => screen.queryByRole('progressbar') !== null;

const pageSays = (message: object) =>
  act(async () =>
    webViews()[0].props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
  );
const pageDraws = (key: string, report = REPORT, revision = lastSent('show').revision) =>
  pageSays({ type: 'drawn', revision, height: 300, reports: { [key]: report } });

beforeEach(async () => {
  mockSent.length = 0;
  jest.clearAllMocks();
  render(view(['first']));
  await waitFor(webViews);
  await pageSays({ type: 'ready' });
});

test('a skeleton stands until the page has drawn the blocks', async () => {
  expect(lastSent('show').content.blocks).toEqual([{ key: 'first', source: '$x$', look: 'card' }]);
  expect(isWaiting()).toBe(true);

  await pageDraws('first');

  expect(isWaiting()).toBe(false);
  await waitFor(() => expect(onRendered.mock.calls).toEqual([[{ first: REPORT }]]));
});

test('another exercise hides the last one at once, even if its answer comes late', async () => {
  await pageDraws('first');
  const { revision } = lastSent('show');

  screen.rerender(view(['second']));
  await pageDraws('first', REPORT, revision);

  expect(isWaiting()).toBe(true);
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test('an empty view has the upcoming statements typeset, and lets them go once one shows', () => {
  screen.rerender(view([]));
  upcomingTexts.setState({ sources: ['$a$', '$b$'] });
  expect(lastSent('prepare').sources).toEqual(['$a$', '$b$']);

  screen.rerender(view(['first'], '$a$'));

  expect(mockSent.slice(-2)).toMatchObject([{ type: 'show' }, { type: 'prepare', sources: [] }]);
});

test('typing, or adding a block, keeps the text on show', async () => {
  await pageDraws('first');

  screen.rerender(view(['extra', 'first'], '$y$'));

  expect(lastSent('show').content.blocks).toMatchObject([{ source: '$y$' }, { source: '$y$' }]);
  expect(isWaiting()).toBe(false);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'after %s a new page gets the text and the figures again',
  async (event) => {
    await pageDraws('first', { ...REPORT, figureIds: ['circuit'] });
    const [dead] = webViews();
    mockSent.length = 0;

    act(() => dead.props[event]({}));
    await pageSays({ type: 'ready' });

    expect(webViews()[0] === dead).toBe(false);
    expect(mockSent).toMatchObject([{ type: 'show' }, { figures: { circuit: 'offline' } }]);
  },
);

test('the page goes nowhere, and only its https links are opened', async () => {
  const { onShouldStartLoadWithRequest: allows } = webViews()[0].props;
  expect([allows({ url: 'about:blank' }), allows({ url: 'https://a.example' })]).toEqual([
    true,
    false,
  ]);

  for (const url of ['tel:123', 'http://a.example', 'https://a.example'])
    await pageSays({ type: 'link', url });

  expect(jest.mocked(openURL).mock.calls).toEqual([['https://a.example']]);
});

test('a tapped figure fills the screen as an image, with no script, until it is closed', async () => {
  await pageSays({ type: 'enlarge', uri: 'data:image/svg+xml;base64,AAAA', caption: '"><b>' });

  const { source, javaScriptEnabled } = webViews()[1].props;
  expect(javaScriptEnabled).toBe(false);
  expect(source.html).toContain(
    '<img src="data:image/svg+xml;base64,AAAA" alt="&quot;&gt;&lt;b&gt;">',
  );
  fireEvent.press(screen.getByRole('button', { name: 'markup.closeFigure' }));
  expect(webViews()).toHaveLength(1);
});
