import '../support/phone';
import {act, renderHook} from '@testing-library/react-native';
import Repository from '../../src/api/archive/Repository';
import {useStoredUri} from '../../src/components/cells/item_picture';

const nextFrame = () => act(() => new Promise(requestAnimationFrame));

/** Renders the hook as a recycled row does. The test answers each loan. */
async function renderRow(firstPath) {
  const loans = {};
  const released = [];
  const shown = [];
  jest.spyOn(Repository, 'openImageUri').mockImplementation(
    path =>
      new Promise((resolve, reject) => {
        const file = {uri: `uri:${path}`, release: () => released.push(path)};
        loans[path] = {grant: () => resolve(file), reject};
      }),
  );
  const row = renderHook(
    path => {
      const uri = useStoredUri(path);
      shown.push([path, uri]);
      return uri;
    },
    {initialProps: firstPath},
  );
  async function recycle(path) {
    row.rerender(path);
    await nextFrame();
  }
  await nextFrame();
  return {...row, recycle, loans, released, shown};
}

test('a recycled row never shows another item’s thumbnail', async () => {
  const {loans, recycle, result, shown} = await renderRow('a');
  await act(async () => loans.a.grant());
  await recycle('slow');
  await recycle('c');
  await act(async () => loans.c.grant());
  await act(async () => loans.slow.grant());

  expect(result.current).toBe('uri:c');
  expect(shown.filter(([path, uri]) => uri && uri !== `uri:${path}`)).toEqual(
    [],
  );
});

test('every address is released, and never shown afterwards', async () => {
  const {loans, released, recycle, result, unmount} = await renderRow('a');
  await act(async () => loans.a.grant());
  await recycle('late');
  await recycle('a');
  expect(result.current).toBeNull();

  unmount();
  await act(async () => [loans.late, loans.a].forEach(loan => loan.grant()));
  expect(released.sort()).toEqual(['a', 'a', 'late']);
});

test('a missing file gives no address', async () => {
  const {loans, result} = await renderRow('gone');
  await act(async () => loans.gone.reject(new Error('Image file not found')));
  expect(result.current).toBeNull();
});

test('a picture is opened a frame after its row is drawn, unless the row has moved on', async () => {
  const {loans, rerender} = await renderRow('a');
  rerender('passed');
  rerender('c');
  await Promise.resolve();
  expect(Object.keys(loans)).toEqual(['a']);

  await nextFrame();
  expect(Object.keys(loans)).toEqual(['a', 'c']);
});
