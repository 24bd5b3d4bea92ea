import { useContextBridge } from 'its-fine';
import { createElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { drawSheet, removeSheet } from './openSheets';
import { releaseFocus } from './sheetFocus';
import { SheetLayer, type SheetProps } from './SheetLayer';

/**
 * A bottom sheet on a phone and a dialog on a wide screen. It is open while it is rendered.
 * SheetHost draws it, under every context of the place where it stands.
 */
export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  const contexts = useContextBridge();

  useLayoutEffect(() => {
    releaseFocus();
    return () => removeSheet(id);
  }, [id]);

  useLayoutEffect(() => {
    const layer = createElement(contexts, { key: id }, <SheetLayer id={id} {...props} />);
    drawSheet({ id, title: props.title, onClose: props.onClose, layer });
  });

  return null;
}
