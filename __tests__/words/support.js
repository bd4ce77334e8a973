// Reading on the phone's own files. Import this before any of the app's modules.
import {importImage} from '../editor/support';
import Repository from '../../src/api/archive/Repository';
import Words from '../../src/api/words/Words';
import {onnx} from '../support/fakes/onnxruntime';

/** Saves a picture as the Editor does. */
export async function save(bytes) {
  const edit = await importImage(bytes);
  const item = await edit.save();
  edit.close();
  return item;
}

/** Resolves to the items whose words were stored, in order. */
export async function readAll({signal} = new AbortController()) {
  const items = [];
  await Words.readWaiting({signal, onRead: item => item && items.push(item)});
  return items;
}

export const idsFoundBy = search => Repository.listItemIds({search});

/** Quick models, to which every band has one line in its middle that says `text`. */
export function scriptModels(text) {
  const codes = [...text].flatMap(letter => [letter.codePointAt(0), 0]);
  const tensor = (type, data) => ({type, data, dims: [data.length]});
  function maskOf([, height, width]) {
    const mask = new Uint8Array(width * height);
    for (let y = height / 2; y < height / 2 + 6; y++) {
      mask.fill(1, y * width + 8, y * width + width - 8);
    }
    return tensor('uint8', mask);
  }
  const detector = {
    outputNames: ['mask'],
    run: (_, dims) => ({mask: maskOf(dims)}),
  };
  const recogniser = {
    outputNames: ['codes', 'scores'],
    run: () => ({
      codes: tensor('int32', codes),
      scores: tensor('float32', Array(codes.length).fill(1)),
    }),
  };
  onnx.load = bytes => ({
    inputNames: ['pixels'],
    ...(bytes.length < 5e6 ? detector : recogniser),
  });
}

// However a reading ends, the models' memory is given back.
afterEach(() => expect(onnx.live.size).toBe(0));
