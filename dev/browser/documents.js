const addressOf = (content, type) => URL.createObjectURL(new Blob([content], { type }));
const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

// The browser's own Print command then makes the PDF.
const openInTab = async ({ html }) => void window.open(addressOf(html, 'text/html'));

export const documents = {
  print: openInTab,
  sharePdf: openInTab,
  share: async ({ bytes, name, type }) => element('a', { href: addressOf(bytes, type), download: name }).click(),
  pick: () =>
    new Promise((resolve) => {
      const onchange = ({
        target: {
          files: [file],
        },
      }) => resolve({ name: file.name, size: file.size, part: file });
      element('input', { type: 'file', onchange, oncancel: () => resolve(null) }).click();
    }),
  clear: async () => undefined,
};
