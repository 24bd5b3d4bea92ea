/** Opens the browser's print dialog on a frame of its own, in which no script can run. */
export async function printHtml(name: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name, inert: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; top: 0; right: 100%; width: 210mm; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  // Browsers name the PDF after the outer page.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;

  // A phone's browser goes on reading the frame after `print` returns, so it stays until the app is used again.
  document.addEventListener('click', () => frame.remove(), { once: true, capture: true });
}
