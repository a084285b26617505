import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfViewer } from './pdf-viewer.tsx';

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

test('the native view gets a URL on iOS and a decoded path on Android', async () => {
  const uri = 'file:///cache/%C3%89valuation%202026.pdf';

  await render(<PdfViewer uri={uri} onError={jest.fn()} />);

  const expectedSources = { ios: uri, android: 'file:///cache/Évaluation 2026.pdf' };
  expect(screen.root).toHaveProp('source', expectedSources[Platform.OS]);
});

test("the native view's error reaches onError", async () => {
  const onError = jest.fn();
  await render(<PdfViewer uri="file:///cache/locked.pdf" onError={onError} />);

  screen.root.props.onError();

  expect(onError).toHaveBeenCalled();
});
