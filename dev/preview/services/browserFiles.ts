import type {Files, PickedFile} from '../../../src/services/types';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async maxByteCount =>
      file.size > maxByteCount
        ? null
        : new Uint8Array(await file.arrayBuffer()),
  };
}

export function createBrowserFiles(): Files {
  // Outside the document, an input can be garbage collected while its dialog is open.
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);

  return {
    pickFile: () =>
      new Promise(resolve => {
        // Picking the same file again must also fire `change`.
        input.value = '';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? toPickedFile(file) : null);
        };
        input.click();
      }),
    async shareFile({name, mimeType, content}) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
