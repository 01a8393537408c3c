const DOWNLOAD_GRACE_MS = 60_000;

export function pickFile({ types = [], capture } = {}) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: types.join(), hidden: true });
  if (capture) input.setAttribute('capture', capture);
  // Safari reports the choice only to an input that is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const [part] = input.files;
      input.remove();
      resolve(part ? { name: part.name, type: part.type, size: part.size, part } : null);
    };
    input.click();
  });
}

export const pickImage = () => pickFile({ types: ['image/*'] });

export const readBytes = async ({ part }) => new Uint8Array(await part.arrayBuffer());

export async function shareFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export function showableImage({ bytes, type }) {
  const uri = URL.createObjectURL(new Blob([bytes], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
