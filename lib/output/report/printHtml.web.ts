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

  // A browser may read the frame and the title after `print` returns, so both stay until the app is used again.
  function tidy(): void {
    frame.remove();
    if (document.title === name) document.title = title;
  }
  document.addEventListener('click', tidy, { once: true, capture: true });
  document.addEventListener('keydown', tidy, { once: true, capture: true });
}
